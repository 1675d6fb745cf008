infinitive: interrumpir
rank: 530
publishedAt: 2026-12-14
image: [raised-hand, right-anger-bubble]
english: [interrupt, interrupts, interrupted, interrupted, interrupting]
meanings:
  en: [to interrupt]
  bg: [прекъсвам]
  de: [unterbrechen]
  fr: [interrompre]
  it: [interrompere]
  pt: [interromper]
  ru: [прерывать, перебивать]
synonyms: [cortar, suspender]
antonyms: [continuar, reanudar]
examples:
  - form: present tu
    es: Siempre me _interrumpes_ cuando estoy hablando.
    en: You always interrupt me when I’m talking.
    bg: Винаги ме прекъсваш, когато говоря.
    de: Du unterbrichst mich immer, wenn ich rede.
    fr: Tu m’interromps toujours quand je parle.
    it: Mi interrompi sempre quando parlo.
    pt: Você sempre me interrompe quando estou falando.
    ru: Ты всегда меня перебиваешь, когда я говорю.
  - form: preterite el
    es: El granizo _interrumpió_ el partido de tenis.
    en: The hail interrupted the tennis match.
    bg: Градушката прекъсна тенис мача.
    de: Der Hagel unterbrach das Tennisspiel.
    fr: La grêle a interrompu le match de tennis.
    it: La grandine ha interrotto la partita di tennis.
    pt: O granizo interrompeu a partida de tênis.
    ru: Град прервал теннисный матч.
  - form: negativeImperative el
    es: _No interrumpa_ el tratamiento sin consultar al médico.
    en: Do not stop the treatment without consulting your doctor.
    bg: Не прекъсвайте лечението, без да се посъветвате с лекар.
    de: Unterbrechen Sie die Behandlung nicht ohne Rücksprache mit dem Arzt.
    fr: N’interrompez pas le traitement sans consulter votre médecin.
    it: Non interrompa la cura senza consultare il medico.
    pt: Não interrompa o tratamento sem consultar o médico.
    ru: Не прерывайте лечение, не посоветовавшись с врачом.
phrases:
  - es: perdón por interrumpir
    en: sorry to interrupt
    bg: извинете, че прекъсвам
    de: entschuldigen Sie die Unterbrechung
    fr: pardon de vous interrompre
    it: scusate l’interruzione
    pt: desculpe interromper
    ru: простите, что перебиваю

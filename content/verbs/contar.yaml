infinitive: contar
rank: 36
publishedAt: 2026-12-14
image: [abacus, speech-balloon]
english: [tell, tells, told, told, telling]
meanings:
  en: [to tell, to count]
  bg: [разказвам, броя]
  de: [erzählen, zählen]
  fr: [raconter, compter]
  it: [raccontare, contare]
  pt: [contar]
  ru: [рассказывать, считать]
synonyms: [narrar, relatar]
examples:
  - form: present el
    es: Mi hija ya _cuenta_ hasta cien.
    en: My daughter can already count to a hundred.
    bg: Дъщеря ми вече брои до сто.
    de: Meine Tochter zählt schon bis hundert.
    fr: Ma fille compte déjà jusqu’à cent.
    it: Mia figlia conta già fino a cento.
    pt: Minha filha já conta até cem.
    ru: Моя дочь уже считает до ста.
  - form: preterite tu
    es: ¿Le _contaste_ la verdad a tu madre?
    en: Did you tell your mother the truth?
    bg: Каза ли истината на майка си?
    de: Hast du deiner Mutter die Wahrheit erzählt?
    fr: Tu as raconté la vérité à ta mère ?
    it: Hai raccontato la verità a tua madre?
    pt: Você contou a verdade para a sua mãe?
    ru: Ты рассказал маме правду?
  - form: imperfect ellos
    es: Los pescadores nos _contaban_ historias de naufragios.
    en: The fishermen used to tell us stories of shipwrecks.
    bg: Рибарите ни разказваха истории за корабокрушения.
    de: Die Fischer erzählten uns immer Geschichten von Schiffbrüchen.
    fr: Les pêcheurs nous racontaient des histoires de naufrages.
    it: I pescatori ci raccontavano storie di naufragi.
    pt: Os pescadores nos contavam histórias de naufrágios.
    ru: Рыбаки рассказывали нам истории о кораблекрушениях.
  - form: future yo
    es: Ya te _contaré_ los detalles con calma.
    en: I’ll tell you the details when there’s more time.
    bg: Ще ти разкажа подробностите на спокойствие.
    de: Die Einzelheiten werde ich dir noch in Ruhe erzählen.
    fr: Je te raconterai les détails à tête reposée.
    it: Poi ti racconterò i dettagli con calma.
    pt: Depois vou te contar os detalhes com calma.
    ru: Я потом спокойно расскажу тебе подробности.
  - form: presentProgressive nosotros
    es: _Estamos contando_ los días para las vacaciones.
    en: We’re counting the days until the holidays.
    bg: Броим дните до ваканцията.
    de: Wir zählen die Tage bis zum Urlaub.
    fr: Nous comptons les jours avant les vacances.
    it: Stiamo contando i giorni che mancano alle vacanze.
    pt: Estamos contando os dias para as férias.
    ru: Мы считаем дни до отпуска.
  - form: presentSubjunctive vosotros
    es: Quiero que me lo _contéis_ todo sobre la boda.
    en: I want you all to tell me everything about the wedding.
    bg: Искам да ми разкажете всичко за сватбата.
    de: Ich will, dass ihr mir alles über die Hochzeit erzählt.
    fr: Je veux que vous me racontiez tout sur le mariage.
    it: Voglio che mi raccontiate tutto del matrimonio.
    pt: Quero que vocês me contem tudo sobre o casamento.
    ru: Я хочу, чтобы вы рассказали мне всё о свадьбе.
phrases:
  - es: contar con alguien
    en: to count on someone
    bg: разчитам на някого
    de: auf jemanden zählen
    fr: compter sur quelqu’un
    it: contare su qualcuno
    pt: contar com alguém
    ru: рассчитывать на кого-либо
  - es: contar un chiste
    en: to tell a joke
    bg: разказвам виц
    de: einen Witz erzählen
    fr: raconter une blague
    it: raccontare una barzelletta
    pt: contar uma piada
    ru: рассказывать анекдот

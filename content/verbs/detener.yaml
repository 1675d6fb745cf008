infinitive: detener
rank: 131
publishedAt: 2026-12-14
image: [raised-hand, stop-sign]
english: [stop, stops, stopped, stopped, stopping]
meanings:
  en: [to stop, to arrest]
  bg: [спирам, задържам]
  de: [anhalten, aufhalten, festnehmen]
  fr: [arrêter]
  it: [fermare, arrestare]
  pt: [deter, parar, prender]
  ru: [останавливать, задерживать]
reflexive: detenerse
synonyms: [parar, arrestar]
antonyms: [soltar, liberar]
examples:
  - form: present el
    es: Este botón rojo _detiene_ la máquina al instante.
    en: This red button stops the machine instantly.
    bg: Този червен бутон спира машината веднага.
    de: Dieser rote Knopf stoppt die Maschine sofort.
    fr: Ce bouton rouge arrête immédiatement la machine.
    it: Questo pulsante rosso ferma la macchina all’istante.
    pt: Este botão vermelho para a máquina na hora.
    ru: Эта красная кнопка мгновенно останавливает станок.
  - form: preterite ellos
    es: Los agentes _detuvieron_ al sospechoso en la frontera.
    en: The officers arrested the suspect at the border.
    bg: Полицаите задържаха заподозрения на границата.
    de: Die Beamten nahmen den Verdächtigen an der Grenze fest.
    fr: Les agents ont arrêté le suspect à la frontière.
    it: Gli agenti hanno arrestato il sospettato alla frontiera.
    pt: Os agentes detiveram o suspeito na fronteira.
    ru: Полицейские задержали подозреваемого на границе.
  - form: conditional yo
    es: Si pudiera, _detendría_ el tiempo ahora mismo.
    en: If I could, I would stop time right now.
    bg: Ако можех, бих спрял времето точно сега.
    de: Wenn ich könnte, würde ich jetzt die Zeit anhalten.
    fr: Si je pouvais, j’arrêterais le temps tout de suite.
    it: Se potessi, fermerei il tempo proprio adesso.
    pt: Se eu pudesse, pararia o tempo agora mesmo.
    ru: Если бы я мог, я бы остановил время прямо сейчас.
phrases:
  - es: detener una hemorragia
    en: to stop the bleeding
    bg: спирам кръвоизлив
    de: eine Blutung stillen
    fr: arrêter une hémorragie
    it: fermare un’emorragia
    pt: estancar uma hemorragia
    ru: остановить кровотечение

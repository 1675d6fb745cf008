infinitive: resistir
rank: 498
publishedAt: 2026-12-14
image: [shield, wind-face mirrored]
english: [resist, resists, resisted, resisted, resisting]
meanings:
  en: [to resist, to withstand]
  bg: [издържам, устоявам]
  de: [widerstehen, standhalten]
  fr: [résister, supporter]
  it: [resistere]
  pt: [resistir, aguentar]
  ru: [выдерживать, сопротивляться]
reflexive: resistirse
synonyms: [aguantar, soportar]
antonyms: [ceder, rendirse]
examples:
  - form: present ellos
    es: Estas plantas _resisten_ bien el frío.
    en: These plants withstand the cold well.
    bg: Тези растения издържат добре на студ.
    de: Diese Pflanzen halten der Kälte gut stand.
    fr: Ces plantes résistent bien au froid.
    it: Queste piante resistono bene al freddo.
    pt: Estas plantas resistem bem ao frio.
    ru: Эти растения хорошо переносят холод.
  - form: preterite el
    es: El viejo puente _resistió_ la crecida del río.
    en: The old bridge withstood the flooding of the river.
    bg: Старият мост устоя на придошлата река.
    de: Die alte Brücke hielt dem Hochwasser stand.
    fr: Le vieux pont a résisté à la crue de la rivière.
    it: Il vecchio ponte ha resistito alla piena del fiume.
    pt: A velha ponte resistiu à cheia do rio.
    ru: Старый мост выдержал паводок.
  - form: conditional yo
    es: Yo no _resistiría_ ni un día sin café.
    en: I wouldn’t last a single day without coffee.
    bg: Не бих издържал и ден без кафе.
    de: Ich würde keinen einzigen Tag ohne Kaffee aushalten.
    fr: Je ne tiendrais pas un seul jour sans café.
    it: Io non resisterei nemmeno un giorno senza caffè.
    pt: Eu não aguentaria nem um dia sem café.
    ru: Я бы и дня не выдержал без кофе.
phrases:
  - es: resistir la tentación
    en: to resist temptation
    bg: устоявам на изкушението
    de: der Versuchung widerstehen
    fr: résister à la tentation
    it: resistere alla tentazione
    pt: resistir à tentação
    ru: устоять перед соблазном

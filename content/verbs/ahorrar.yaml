infinitive: ahorrar
rank: 542
publishedAt: 2026-12-14
image: [pig, coin]
english: [save, saves, saved, saved, saving]
meanings:
  en: [to save (money or time), to save up]
  bg: [спестявам, пестя]
  de: [sparen]
  fr: [économiser, épargner]
  it: [risparmiare]
  pt: [economizar, poupar]
  ru: [копить, экономить]
reflexive: ahorrarse
synonyms: [economizar]
antonyms: [gastar, derrochar]
examples:
  - form: present tu
    es: _Ahorras_ mucha agua si cierras el grifo.
    en: You save a lot of water if you turn off the tap.
    bg: Пестиш много вода, ако затваряш крана.
    de: Du sparst viel Wasser, wenn du den Hahn zudrehst.
    fr: Tu économises beaucoup d’eau si tu fermes le robinet.
    it: Risparmi molta acqua se chiudi il rubinetto.
    pt: Você economiza muita água se fechar a torneira.
    ru: Ты экономишь много воды, если закрываешь кран.
  - form: preterite el
    es: Diego _ahorró_ durante todo el verano para una guitarra.
    en: Diego saved up all summer for a guitar.
    bg: Диего цяло лято спестява за китара.
    de: Diego hat den ganzen Sommer für eine Gitarre gespart.
    fr: Diego a économisé tout l’été pour une guitare.
    it: Diego ha risparmiato tutta l’estate per una chitarra.
    pt: Diego economizou o verão todo para comprar um violão.
    ru: Диего всё лето копил на гитару.
  - form: presentProgressive nosotros
    es: _Estamos ahorrando_ para la entrada de un piso.
    en: We’re saving for the deposit on a flat.
    bg: Спестяваме за първоначална вноска за апартамент.
    de: Wir sparen gerade für die Anzahlung auf eine Wohnung.
    fr: Nous économisons afin de constituer un apport pour un appartement.
    it: Stiamo risparmiando per l’anticipo di un appartamento.
    pt: Estamos economizando para a entrada de um apartamento.
    ru: Мы копим на первый взнос за квартиру.
phrases:
  - es: ahorrar tiempo
    en: to save time
    bg: пестя време
    de: Zeit sparen
    fr: gagner du temps
    it: risparmiare tempo
    pt: poupar tempo
    ru: экономить время

infinitive: producir
rank: 85
publishedAt: 2026-12-14
image: [factory, package]
english: [produce, produces, produced, produced, producing]
meanings:
  en: [to produce, to cause]
  bg: [произвеждам, причинявам]
  de: [produzieren, erzeugen, verursachen]
  fr: [produire, causer]
  it: [produrre, causare]
  pt: [produzir, causar]
  ru: [производить, вызывать]
reflexive: producirse
synonyms: [fabricar, generar, causar]
antonyms: [consumir]
examples:
  - form: present el
    es: Jaén _produce_ un aceite de oliva excelente.
    en: Jaén produces excellent olive oil.
    bg: Хаен произвежда отличен зехтин.
    de: Jaén produziert ein hervorragendes Olivenöl.
    fr: Jaén produit une excellente huile d’olive.
    it: Jaén produce un ottimo olio d’oliva.
    pt: Jaén produz um azeite de oliva excelente.
    ru: В Хаэне производят отличное оливковое масло.
  - form: preterite ellos
    es: Las lluvias _produjeron_ graves daños en la cosecha.
    en: The rains caused serious damage to the crops.
    bg: Дъждовете нанесоха сериозни щети на реколтата.
    de: Die Regenfälle verursachten schwere Ernteschäden.
    fr: Les pluies ont causé de graves dégâts aux récoltes.
    it: Le piogge hanno causato gravi danni al raccolto.
    pt: As chuvas causaram graves danos à colheita.
    ru: Дожди нанесли серьёзный ущерб урожаю.
  - form: imperfect vosotros
    es: ¿Cuántos litros de leche _producíais_ al día?
    en: How many litres of milk did you all use to produce a day?
    bg: По колко литра мляко произвеждахте на ден?
    de: Wie viele Liter Milch habt ihr am Tag produziert?
    fr: Combien de litres de lait produisiez-vous par jour ?
    it: Quanti litri di latte producevate al giorno?
    pt: Quantos litros de leite vocês produziam por dia?
    ru: Сколько литров молока вы производили в день?
  - form: future nosotros
    es: Con los paneles solares _produciremos_ nuestra propia electricidad.
    en: With the solar panels we will produce our own electricity.
    bg: Със слънчевите панели ще си произвеждаме сами ток.
    de: Mit den Solarmodulen werden wir unseren eigenen Strom erzeugen.
    fr: Avec les panneaux solaires, nous produirons notre propre électricité.
    it: Con i pannelli solari produrremo la nostra elettricità.
    pt: Com os painéis solares, produziremos nossa própria eletricidade.
    ru: С солнечными панелями мы будем сами производить электричество.
  - form: presentProgressive yo
    es: _Estoy produciendo_ un documental sobre el flamenco.
    en: I am producing a documentary about flamenco.
    bg: Продуцирам документален филм за фламенкото.
    de: Ich produziere gerade einen Dokumentarfilm über Flamenco.
    fr: Je suis en train de produire un documentaire sur le flamenco.
    it: Sto producendo un documentario sul flamenco.
    pt: Estou produzindo um documentário sobre o flamenco.
    ru: Я продюсирую документальный фильм о фламенко.
  - form: presentSubjunctive el
    es: Es posible que este jarabe le _produzca_ sueño.
    en: This syrup may make you drowsy.
    bg: Възможно е този сироп да Ви причини сънливост.
    de: Es kann sein, dass dieser Saft Sie schläfrig macht.
    fr: Il est possible que ce sirop vous rende somnolent.
    it: È possibile che questo sciroppo le provochi sonnolenza.
    pt: É possível que este xarope lhe cause sono.
    ru: Возможно, этот сироп вызовет у вас сонливость.
phrases:
  - es: producir en serie
    en: to mass-produce
    bg: произвеждам серийно
    de: in Serie herstellen
    fr: produire en série
    it: produrre in serie
    pt: produzir em série
    ru: выпускать серийно
  - es: producir efecto
    en: to have an effect
    bg: оказвам въздействие
    de: Wirkung zeigen
    fr: faire effet
    it: fare effetto
    pt: surtir efeito
    ru: оказывать действие

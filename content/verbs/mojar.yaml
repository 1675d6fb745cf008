infinitive: mojar
rank: 598
publishedAt: 2027-05-31
image: [water-pistol mirrored, sweat-droplets]
english: [wet, wets, wetted, wetted, wetting]
meanings:
  en: [to wet, to dip]
  bg: [мокря, потапям]
  de: [nass machen, eintunken]
  fr: [mouiller, tremper]
  it: [bagnare, inzuppare]
  pt: [molhar]
  ru: [мочить, макать]
reflexive: mojarse
synonyms: [humedecer, empapar]
antonyms: [secar]
examples:
  - form: present yo
    es: Siempre _mojo_ los churros en el chocolate.
    en: I always dip my churros in the chocolate.
    bg: Винаги топя чуросите в шоколада.
    de: Ich tunke die Churros immer in die Schokolade.
    fr: Je trempe toujours les churros dans le chocolat.
    it: Inzuppo sempre i churros nella cioccolata.
    pt: Sempre molho os churros no chocolate.
    ru: Я всегда макаю чуррос в шоколад.
  - form: preterite el
    es: Una ola nos _mojó_ las toallas.
    en: A wave soaked our towels.
    bg: Една вълна ни намокри кърпите.
    de: Eine Welle hat unsere Handtücher nass gemacht.
    fr: Une vague a mouillé nos serviettes.
    it: Un’onda ci ha bagnato gli asciugamani.
    pt: Uma onda molhou nossas toalhas.
    ru: Волна намочила наши полотенца.
  - form: presentProgressive vosotros
    es: ¡Niños, _estáis mojando_ todo el suelo!
    en: Children, you’re getting the whole floor wet!
    bg: Деца, мокрите целия под!
    de: Kinder, ihr macht den ganzen Boden nass!
    fr: Les enfants, vous mouillez tout le sol !
    it: Bambini, state bagnando tutto il pavimento!
    pt: Crianças, vocês estão molhando o chão todo!
    ru: Дети, вы заливаете весь пол!
phrases:
  - es: estar para mojar pan
    en: to be finger-licking good
    bg: да си оближеш пръстите
    de: zum Fingerlecken sein
    fr: être à s’en lécher les doigts
    it: essere da leccarsi i baffi
    pt: ser de lamber os dedos
    ru: пальчики оближешь

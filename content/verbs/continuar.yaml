infinitive: continuar
rank: 111
publishedAt: 2026-12-14
image: [motorway, right-arrow]
english: [continue, continues, continued, continued, continuing]
meanings:
  en: [to continue, to go on]
  bg: [продължавам]
  de: [fortsetzen, weitermachen]
  fr: [continuer]
  it: [continuare, proseguire]
  pt: [continuar]
  ru: [продолжать, продолжаться]
synonyms: [seguir, proseguir]
antonyms: [parar, interrumpir]
examples:
  - form: present el
    es: La carretera _continúa_ cortada por la nieve.
    en: The road is still closed because of the snow.
    bg: Пътят продължава да е затворен заради снега.
    de: Die Straße ist wegen des Schnees weiterhin gesperrt.
    fr: La route est toujours coupée à cause de la neige.
    it: La strada continua a essere chiusa per la neve.
    pt: A estrada continua bloqueada por causa da neve.
    ru: Дорога по-прежнему перекрыта из-за снега.
  - form: preterite ellos
    es: Los músicos _continuaron_ tocando a pesar del apagón.
    en: The musicians continued playing despite the power cut.
    bg: Музикантите продължиха да свирят въпреки спирането на тока.
    de: Die Musiker spielten trotz des Stromausfalls weiter.
    fr: Les musiciens ont continué à jouer malgré la panne de courant.
    it: I musicisti hanno continuato a suonare nonostante il blackout.
    pt: Os músicos continuaram tocando apesar do apagão.
    ru: Музыканты продолжили играть, несмотря на отключение света.
  - form: imperative el
    es: _Continúe_ por esta calle hasta el semáforo.
    en: Continue along this street as far as the traffic lights.
    bg: Продължете по тази улица до светофара.
    de: Folgen Sie dieser Straße weiter bis zur Ampel.
    fr: Continuez dans cette rue jusqu’au feu.
    it: Continui per questa strada fino al semaforo.
    pt: Continue por esta rua até o semáforo.
    ru: Идите дальше по этой улице до светофора.
phrases:
  - es: continuará
    en: to be continued
    bg: следва продължение
    de: Fortsetzung folgt
    fr: à suivre
    it: continua
    pt: continua
    ru: продолжение следует

infinitive: encontrar
rank: 17
publishedAt: 2026-12-14
image: [magnifying-glass-tilted-right, old-key]
english: [find, finds, found, found, finding]
meanings:
  en: [to find]
  bg: [намирам]
  de: [finden]
  fr: [trouver]
  it: [trovare]
  pt: [encontrar, achar]
  ru: [находить]
reflexive: encontrarse
synonyms: [hallar]
antonyms: [perder]
examples:
  - form: present yo
    es: No _encuentro_ el mando de la tele.
    en: I can’t find the TV remote.
    bg: Не мога да намеря дистанционното на телевизора.
    de: Ich finde die Fernbedienung nicht.
    fr: Je ne trouve pas la télécommande.
    it: Non trovo il telecomando della TV.
    pt: Não encontro o controle da TV.
    ru: Не могу найти пульт от телевизора.
  - form: preterite nosotros
    es: _Encontramos_ al gato dormido dentro del armario.
    en: We found the cat asleep in the wardrobe.
    bg: Намерихме котката заспала в гардероба.
    de: Wir fanden die Katze schlafend im Schrank.
    fr: Nous avons trouvé le chat endormi dans l’armoire.
    it: Abbiamo trovato il gatto addormentato nell’armadio.
    pt: Encontramos o gato dormindo dentro do armário.
    ru: Мы нашли кота спящим в шкафу.
  - form: imperfect el
    es: Mi padre siempre _encontraba_ las mejores setas.
    en: My father always used to find the best mushrooms.
    bg: Баща ми винаги намираше най-хубавите гъби.
    de: Mein Vater fand immer die besten Pilze.
    fr: Mon père trouvait toujours les meilleurs champignons.
    it: Mio padre trovava sempre i funghi migliori.
    pt: Meu pai sempre achava os melhores cogumelos.
    ru: Мой отец всегда находил самые лучшие грибы.
  - form: future vosotros
    es: _Encontraréis_ toallas limpias en el segundo cajón.
    en: You’ll find clean towels in the second drawer.
    bg: Ще намерите чисти кърпи във второто чекмедже.
    de: Saubere Handtücher findet ihr in der zweiten Schublade.
    fr: Vous trouverez des serviettes propres dans le deuxième tiroir.
    it: Troverete degli asciugamani puliti nel secondo cassetto.
    pt: Vocês vão encontrar toalhas limpas na segunda gaveta.
    ru: Чистые полотенца вы найдёте во втором ящике.
  - form: presentProgressive ellos
    es: Los arqueólogos _están encontrando_ muchas monedas romanas.
    en: The archaeologists are finding lots of Roman coins.
    bg: Археолозите намират много римски монети.
    de: Die Archäologen finden zurzeit viele römische Münzen.
    fr: Les archéologues trouvent en ce moment beaucoup de pièces romaines.
    it: Gli archeologi stanno trovando molte monete romane.
    pt: Os arqueólogos estão encontrando muitas moedas romanas.
    ru: Археологи сейчас находят много римских монет.
  - form: presentSubjunctive tu
    es: Avísame cuando _encuentres_ los pasaportes.
    en: Let me know when you find the passports.
    bg: Кажи ми, когато намериш паспортите.
    de: Sag mir Bescheid, wenn du die Pässe findest.
    fr: Préviens-moi quand tu auras trouvé les passeports.
    it: Avvisami quando trovi i passaporti.
    pt: Avise-me quando você encontrar os passaportes.
    ru: Скажи мне, когда найдёшь паспорта.
phrases:
  - es: encontrar trabajo
    en: to find a job
    bg: намирам си работа
    de: Arbeit finden
    fr: trouver du travail
    it: trovare lavoro
    pt: arranjar emprego
    ru: найти работу
  - es: encontrar la manera de
    en: to find a way to
    bg: намирам начин да
    de: einen Weg finden, zu
    fr: trouver le moyen de
    it: trovare il modo di
    pt: achar um jeito de
    ru: найти способ

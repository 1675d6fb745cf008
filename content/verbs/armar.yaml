infinitive: armar
rank: 573
publishedAt: 2026-12-14
image: [tent, hammer-and-wrench]
english: [assemble, assembles, assembled, assembled, assembling]
meanings:
  en: [to assemble, to arm, to cause (a row)]
  bg: [сглобявам, въоръжавам, вдигам (шум)]
  de: [zusammenbauen, bewaffnen, (Krach) verursachen]
  fr: [monter, armer, provoquer (un scandale)]
  it: [montare, armare, scatenare (un putiferio)]
  pt: [montar, armar]
  ru: [собирать, вооружать, устраивать (скандал)]
reflexive: armarse
synonyms: [montar]
antonyms: [desarmar, desmontar]
examples:
  - form: present vosotros
    es: ¡Qué jaleo _armáis_ cada vez que venís!
    en: What a racket you all make every time you come!
    bg: Каква врява вдигате всеки път, когато идвате!
    de: Was für einen Krach ihr jedes Mal macht, wenn ihr kommt!
    fr: Quel vacarme vous faites chaque fois que vous venez !
    it: Che baccano fate ogni volta che venite!
    pt: Que barulheira vocês fazem toda vez que vêm!
    ru: Ну и шум вы поднимаете каждый раз, когда приходите!
  - form: preterite el
    es: El rey _armó_ a los campesinos para defender la ciudad.
    en: The king armed the peasants to defend the city.
    bg: Кралят въоръжи селяните, за да защитят града.
    de: Der König bewaffnete die Bauern, um die Stadt zu verteidigen.
    fr: Le roi arma les paysans pour défendre la ville.
    it: Il re armò i contadini per difendere la città.
    pt: O rei armou os camponeses para defender a cidade.
    ru: Король вооружил крестьян для защиты города.
  - form: presentProgressive nosotros
    es: _Estamos armando_ la maqueta de un velero.
    en: We’re assembling a model sailing boat.
    bg: Сглобяваме макет на платноходка.
    de: Wir bauen gerade das Modell eines Segelboots zusammen.
    fr: Nous sommes en train de monter la maquette d’un voilier.
    it: Stiamo montando il modellino di un veliero.
    pt: Estamos montando a miniatura de um veleiro.
    ru: Мы собираем модель парусника.
phrases:
  - es: armar un escándalo
    en: to make a scene
    bg: вдигам скандал
    de: eine Szene machen
    fr: faire un scandale
    it: fare una scenata
    pt: armar um escândalo
    ru: устроить скандал

infinitive: mojarse
rank: 449
publishedAt: 2027-02-15
image: [sweat-droplets, t-shirt]
english: [get wet, gets wet, got wet, got wet, getting wet]
meanings:
  en: [to get wet, to take a stand]
  bg: [мокря се, вземам страна]
  de: [nass werden, Stellung beziehen]
  fr: [se mouiller]
  it: [bagnarsi, esporsi]
  pt: [molhar-se, tomar partido]
  ru: [мокнуть, занимать позицию]
synonyms: [empaparse]
antonyms: [secarse]
examples:
  - form: present el
    es: Si dejas la ventana abierta, _se moja_ la alfombra.
    en: If you leave the window open, the rug gets wet.
    bg: Ако оставиш прозореца отворен, килимът се мокри.
    de: Wenn du das Fenster offen lässt, wird der Teppich nass.
    fr: Si tu laisses la fenêtre ouverte, le tapis se mouille.
    it: Se lasci la finestra aperta, si bagna il tappeto.
    pt: Se você deixa a janela aberta, o tapete fica molhado.
    ru: Если оставить окно открытым, ковёр намокает.
  - form: preterite yo
    es: _Me mojé_ los calcetines al pisar un charco.
    en: I got my socks wet when I stepped in a puddle.
    bg: Намокрих си чорапите, като стъпих в локва.
    de: Ich bin in eine Pfütze getreten und habe nasse Socken bekommen.
    fr: Je me suis mouillé les chaussettes en marchant dans une flaque.
    it: Mi sono bagnato i calzini finendo in una pozzanghera.
    pt: Molhei as meias ao pisar numa poça.
    ru: Я промочил носки, наступив в лужу.
  - form: presentSubjunctive vosotros
    es: Coged el paraguas para que no _os mojéis_.
    en: Take the umbrella so you don’t get wet.
    bg: Вземете чадъра, за да не се намокрите.
    de: Nehmt den Schirm mit, damit ihr nicht nass werdet.
    fr: Prenez le parapluie pour ne pas vous mouiller.
    it: Prendete l’ombrello, così non vi bagnate.
    pt: Peguem o guarda-chuva para vocês não se molharem.
    ru: Возьмите зонт, чтобы не промокнуть.
phrases:
  - es: mojarse hasta los huesos
    en: to get soaked to the skin
    bg: измокрям се до кости
    de: nass bis auf die Knochen werden
    fr: être trempé jusqu’aux os
    it: bagnarsi fino alle ossa
    pt: molhar-se até os ossos
    ru: промокнуть до нитки

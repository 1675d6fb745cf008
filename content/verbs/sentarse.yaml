infinitive: sentarse
rank: 192
publishedAt: 2026-12-14
image: [chair, down-arrow]
english: [sit down, sits down, sat down, sat down, sitting down]
meanings:
  en: [to sit down, to sit]
  bg: [сядам]
  de: [sich setzen]
  fr: [s’asseoir]
  it: [sedersi]
  pt: [sentar-se]
  ru: [садиться]
antonyms: [levantarse]
examples:
  - form: present yo
    es: En el autobús _me siento_ junto a la ventanilla.
    en: On the bus I sit by the window.
    bg: В автобуса сядам до прозореца.
    de: Im Bus setze ich mich ans Fenster.
    fr: Dans le bus, je m’assieds près de la fenêtre.
    it: In autobus mi siedo accanto al finestrino.
    pt: No ônibus, eu me sento perto da janela.
    ru: В автобусе я сажусь у окна.
  - form: preterite ellos
    es: Los excursionistas _se sentaron_ a la sombra.
    en: The hikers sat down in the shade.
    bg: Туристите седнаха на сянка.
    de: Die Wanderer setzten sich in den Schatten.
    fr: Les randonneurs se sont assis à l’ombre.
    it: Gli escursionisti si sono seduti all’ombra.
    pt: Os excursionistas se sentaram à sombra.
    ru: Туристы сели в тени.
  - form: imperative el
    es: _Siéntese_, por favor, la doctora viene enseguida.
    en: Please sit down, the doctor will be right with you.
    bg: Седнете, моля, лекарката идва веднага.
    de: Setzen Sie sich bitte, die Ärztin kommt gleich.
    fr: Asseyez-vous, s’il vous plaît, le médecin arrive tout de suite.
    it: Si sieda, prego, la dottoressa arriva subito.
    pt: Sente-se, por favor, a médica já vem.
    ru: Садитесь, пожалуйста, врач сейчас придёт.
phrases:
  - es: sentarse a la mesa
    en: to sit down at the table
    bg: сядам на масата
    de: sich an den Tisch setzen
    fr: se mettre à table
    it: sedersi a tavola
    pt: sentar-se à mesa
    ru: садиться за стол

infinitive: parecerse
rank: 239
publishedAt: 2026-12-14
image: [cat-face, tiger-face]
english: [look similar, looks similar, looked similar, looked similar, looking similar]
meanings:
  en: [to look like, to resemble, to look alike]
  bg: [приличам, приличаме си]
  de: [ähneln, sich ähneln]
  fr: [ressembler, se ressembler]
  it: [assomigliare, assomigliarsi]
  pt: [parecer-se]
  ru: [быть похожим]
synonyms: [asemejarse]
antonyms: [diferenciarse]
examples:
  - form: present tu
    es: _Te pareces_ mucho a tu madre en la sonrisa.
    en: Your smile is a lot like your mother’s.
    bg: Много приличаш на майка си по усмивката.
    de: Wenn du lächelst, ähnelst du sehr deiner Mutter.
    fr: Tu ressembles beaucoup à ta mère quand tu souris.
    it: Assomigli molto a tua madre nel sorriso.
    pt: Você se parece muito com sua mãe no sorriso.
    ru: Улыбкой ты очень похожа на маму.
  - form: preterite el
    es: Aquel verano no _se pareció_ a ningún otro.
    en: That summer was unlike any other.
    bg: Онова лято не приличаше на никое друго.
    de: Jener Sommer glich keinem anderen.
    fr: Cet été-là n’a ressemblé à aucun autre.
    it: Quell’estate non assomigliò a nessun’altra.
    pt: Aquele verão não se pareceu com nenhum outro.
    ru: То лето не было похоже ни на какое другое.
  - form: imperfect nosotros
    es: De pequeñas, mi prima y yo _nos parecíamos_ muchísimo.
    en: As little girls, my cousin and I looked very much alike.
    bg: Като малки с братовчедка ми много си приличахме.
    de: Als Kinder sahen meine Cousine und ich uns sehr ähnlich.
    fr: Petites, ma cousine et moi nous ressemblions énormément.
    it: Da piccole, io e mia cugina ci assomigliavamo moltissimo.
    pt: Quando pequenas, minha prima e eu nos parecíamos muito.
    ru: В детстве мы с двоюродной сестрой были очень похожи.
phrases:
  - es: parecerse como dos gotas de agua
    en: to be like two peas in a pod
    bg: приличаме си като две капки вода
    de: sich gleichen wie ein Ei dem anderen
    fr: se ressembler comme deux gouttes d’eau
    it: assomigliarsi come due gocce d’acqua
    pt: ser a cara um do outro
    ru: быть похожими как две капли воды

infinitive: faltar
rank: 265
publishedAt: 2026-12-14
image: [puzzle-piece, red-question-mark]
english: [be missing, is missing, was missing, been missing, missing]
englishByTense: { imperative: be absent, negativeImperative: be absent }
note:
  en: The thing that is missing is the subject, and the person who lacks it is me, te, le and so on (me faltan dos euros). Faltar a means to be absent from something (faltar a clase).
  bg: Подлог е липсващото нещо, а човекът се означава с me, te, le и т.н. (me faltan dos euros). Faltar a означава „отсъствам от“ (faltar a clase).
  de: Was fehlt, ist das Subjekt, und die Person steht als me, te, le usw. (me faltan dos euros). Faltar a bedeutet „fernbleiben“ (faltar a clase).
  fr: Ce qui manque est le sujet, et la personne est exprimée par me, te, le, etc. (me faltan dos euros). Faltar a signifie « être absent de » (faltar a clase).
  it: Ciò che manca è il soggetto, e la persona si esprime con me, te, le ecc. (me faltan dos euros). Faltar a significa «essere assente da» (faltar a clase).
  pt: O que falta é o sujeito, e a pessoa é indicada por me, te, le etc. (me faltan dos euros). Faltar a significa não comparecer (faltar a clase).
  ru: Подлежащее — то, чего не хватает, а человек обозначается местоимениями me, te, le и т. д. (me faltan dos euros). Faltar a значит «пропускать» (faltar a clase).
meanings:
  en: [to be missing, to be lacking, to be absent]
  bg: [липсвам, не достигам, отсъствам]
  de: [fehlen]
  fr: [manquer, être absent]
  it: [mancare]
  pt: [faltar]
  ru: [отсутствовать, не хватать]
synonyms: [escasear, ausentarse]
antonyms: [sobrar, asistir]
examples:
  - form: present ellos
    es: Me _faltan_ dos cromos para completar el álbum.
    en: I need two more stickers to complete the album.
    bg: Липсват ми две лепенки, за да попълня албума.
    de: Mir fehlen zwei Sammelbilder, dann ist das Album voll.
    fr: Il me manque deux vignettes pour compléter l’album.
    it: Mi mancano due figurine per completare l’album.
    pt: Faltam duas figurinhas para eu completar o álbum.
    ru: Мне не хватает двух наклеек, чтобы заполнить альбом.
  - form: preterite tu
    es: ¿Por qué _faltaste_ ayer a clase?
    en: Why did you miss class yesterday?
    bg: Защо отсъства от училище вчера?
    de: Warum hast du gestern im Unterricht gefehlt?
    fr: Pourquoi as-tu manqué les cours hier ?
    it: Perché ieri sei mancato a lezione?
    pt: Por que você faltou à aula ontem?
    ru: Почему ты вчера пропустил занятия?
  - form: imperfect el
    es: A la sopa le _faltaba_ un poco de sal.
    en: The soup needed a little more salt.
    bg: На супата ѝ липсваше малко сол.
    de: Der Suppe fehlte ein bisschen Salz.
    fr: La soupe manquait un peu de sel.
    it: Alla zuppa mancava un po’ di sale.
    pt: Faltava um pouco de sal na sopa.
    ru: В супе немного не хватало соли.
phrases:
  - es: ¡Lo que faltaba!
    en: That’s all we needed!
    bg: Само това липсваше!
    de: Das hat gerade noch gefehlt!
    fr: Il ne manquait plus que ça !
    it: Ci mancava solo questa!
    pt: Era só o que faltava!
    ru: Только этого не хватало!

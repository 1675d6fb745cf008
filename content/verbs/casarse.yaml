infinitive: casarse
rank: 270
publishedAt: 2026-12-14
image: [wedding, ring]
english: [get married, gets married, got married, got married, getting married]
meanings:
  en: [to get married, to marry]
  bg: [женя се, омъжвам се]
  de: [heiraten]
  fr: [se marier, épouser]
  it: [sposarsi]
  pt: [casar-se]
  ru: [жениться, выходить замуж]
antonyms: [divorciarse, separarse]
examples:
  - form: present el
    es: Mi mejor amiga _se casa_ en septiembre.
    en: My best friend is getting married in September.
    bg: Най-добрата ми приятелка се омъжва през септември.
    de: Meine beste Freundin heiratet im September.
    fr: Ma meilleure amie se marie en septembre.
    it: La mia migliore amica si sposa a settembre.
    pt: Minha melhor amiga se casa em setembro.
    ru: Моя лучшая подруга выходит замуж в сентябре.
  - form: preterite vosotros
    es: ¿En qué año _os casasteis_?
    en: What year did you get married?
    bg: Коя година се оженихте?
    de: In welchem Jahr habt ihr geheiratet?
    fr: En quelle année vous êtes-vous mariés ?
    it: In che anno vi siete sposati?
    pt: Em que ano vocês se casaram?
    ru: В каком году вы поженились?
  - form: conditional yo
    es: Yo nunca _me casaría_ por dinero.
    en: I would never marry for money.
    bg: Никога не бих се оженил заради пари.
    de: Ich würde nie des Geldes wegen heiraten.
    fr: Moi, je ne me marierais jamais pour l’argent.
    it: Io non mi sposerei mai per soldi.
    pt: Eu nunca me casaria por dinheiro.
    ru: Я бы никогда не женился ради денег.
phrases:
  - es: casarse por lo civil
    en: to have a civil wedding
    bg: сключвам граждански брак
    de: standesamtlich heiraten
    fr: se marier civilement
    it: sposarsi con rito civile
    pt: casar-se no civil
    ru: расписаться в загсе

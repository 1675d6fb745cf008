infinitive: colaborar
rank: 548
publishedAt: 2026-12-14
image: [handshake, puzzle-piece]
english: [collaborate, collaborates, collaborated, collaborated, collaborating]
meanings:
  en: [to collaborate, to help, to contribute]
  bg: [сътруднича, съдействам]
  de: [zusammenarbeiten, mithelfen]
  fr: [collaborer, participer]
  it: [collaborare]
  pt: [colaborar]
  ru: [сотрудничать, содействовать]
synonyms: [cooperar, ayudar, contribuir]
examples:
  - form: present yo
    es: _Colaboro_ con un banco de alimentos los sábados.
    en: I help out at a food bank on Saturdays.
    bg: В събота помагам в хранителна банка.
    de: Samstags helfe ich bei einer Tafel mit.
    fr: Le samedi, je donne un coup de main à une banque alimentaire.
    it: Il sabato collaboro con un banco alimentare.
    pt: Colaboro com um banco de alimentos aos sábados.
    ru: По субботам я помогаю в продовольственном банке.
  - form: preterite ellos
    es: Varias universidades _colaboraron_ en la investigación.
    en: Several universities collaborated on the research.
    bg: Няколко университета си сътрудничиха в изследването.
    de: Mehrere Universitäten arbeiteten bei der Untersuchung zusammen.
    fr: Plusieurs universités ont collaboré à la recherche.
    it: Diverse università hanno collaborato alla ricerca.
    pt: Várias universidades colaboraram na pesquisa.
    ru: В исследовании совместно участвовали несколько университетов.
  - form: presentSubjunctive vosotros
    es: Necesito que _colaboréis_ más en casa.
    en: I need you all to help out more at home.
    bg: Трябва да ми помагате повече вкъщи.
    de: Ihr müsst mir zu Hause mehr helfen.
    fr: J’ai besoin que vous participiez davantage à la maison.
    it: Ho bisogno che collaboriate di più in casa.
    pt: Preciso que vocês colaborem mais em casa.
    ru: Мне нужно, чтобы вы больше помогали по дому.
phrases:
  - es: colaborar estrechamente
    en: to work closely together
    bg: сътруднича тясно
    de: eng zusammenarbeiten
    fr: collaborer étroitement
    it: collaborare strettamente
    pt: colaborar estreitamente
    ru: тесно сотрудничать

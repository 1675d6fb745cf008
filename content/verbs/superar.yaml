infinitive: superar
rank: 162
publishedAt: 2026-12-14
image: [person-running mirrored, construction]
english: [overcome, overcomes, overcame, overcome, overcoming]
meanings:
  en: [to overcome, to exceed]
  bg: [преодолявам, надминавам]
  de: [überwinden, übertreffen]
  fr: [surmonter, dépasser]
  it: [superare]
  pt: [superar, ultrapassar]
  ru: [преодолевать, превышать]
reflexive: superarse
synonyms: [vencer, sobrepasar]
examples:
  - form: present ellos
    es: En julio las temperaturas _superan_ los cuarenta grados.
    en: In July temperatures exceed forty degrees.
    bg: През юли температурите надхвърлят четирийсет градуса.
    de: Im Juli steigen die Temperaturen über vierzig Grad.
    fr: En juillet, les températures dépassent les quarante degrés.
    it: A luglio le temperature superano i quaranta gradi.
    pt: Em julho, as temperaturas ultrapassam os quarenta graus.
    ru: В июле температура превышает сорок градусов.
  - form: preterite yo
    es: Con el tiempo _superé_ el miedo a volar.
    en: In time I overcame my fear of flying.
    bg: С времето преодолях страха от летене.
    de: Mit der Zeit habe ich meine Flugangst überwunden.
    fr: Avec le temps, j’ai surmonté ma peur de l’avion.
    it: Con il tempo ho superato la paura di volare.
    pt: Com o tempo, superei o medo de voar.
    ru: Со временем я преодолел страх полётов.
  - form: future vosotros
    es: Seguro que _superaréis_ esta mala racha.
    en: I’m sure you’ll all get through this bad patch.
    bg: Със сигурност ще преодолеете този труден период.
    de: Ihr werdet diese Pechsträhne bestimmt überstehen.
    fr: Vous surmonterez sûrement cette mauvaise passe.
    it: Di sicuro supererete questo brutto periodo.
    pt: Com certeza vocês vão superar essa fase ruim.
    ru: Вы обязательно преодолеете эту чёрную полосу.
phrases:
  - es: La realidad supera la ficción.
    en: Truth is stranger than fiction.
    bg: Действителността надминава измислицата.
    de: Die Wirklichkeit übertrifft die Fiktion.
    fr: La réalité dépasse la fiction.
    it: La realtà supera la fantasia.
    pt: A realidade supera a ficção.
    ru: Реальность превосходит вымысел.

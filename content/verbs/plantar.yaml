infinitive: plantar
rank: 348
publishedAt: 2026-12-14
image: [seedling, woman-farmer]
english: [plant, plants, planted, planted, planting]
meanings:
  en: [to plant]
  bg: [садя, засаждам]
  de: [pflanzen]
  fr: [planter]
  it: [piantare]
  pt: [plantar]
  ru: [сажать]
reflexive: plantarse
synonyms: [sembrar]
antonyms: [arrancar]
examples:
  - form: present yo
    es: Cada primavera _planto_ tomates en el huerto.
    en: Every spring I plant tomatoes in the vegetable garden.
    bg: Всяка пролет садя домати в градината.
    de: Jedes Frühjahr pflanze ich Tomaten im Gemüsegarten.
    fr: Chaque printemps, je plante des tomates au potager.
    it: Ogni primavera pianto i pomodori nell’orto.
    pt: Toda primavera, planto tomates na horta.
    ru: Каждую весну я сажаю помидоры в огороде.
  - form: preterite el
    es: Mi bisabuelo _plantó_ este olivo.
    en: My great-grandfather planted this olive tree.
    bg: Прадядо ми е засадил тази маслина.
    de: Mein Urgroßvater hat diesen Olivenbaum gepflanzt.
    fr: Mon arrière-grand-père a planté cet olivier.
    it: Il mio bisnonno ha piantato questo ulivo.
    pt: Meu bisavô plantou esta oliveira.
    ru: Эту оливу посадил мой прадед.
  - form: nearFuture ellos
    es: Los alumnos _van a plantar_ cien pinos.
    en: The pupils are going to plant a hundred pine trees.
    bg: Учениците ще засадят сто бора.
    de: Die Schüler werden hundert Kiefern pflanzen.
    fr: Les élèves vont planter cent pins.
    it: Gli alunni pianteranno cento pini.
    pt: Os alunos vão plantar cem pinheiros.
    ru: Ученики собираются посадить сто сосен.
phrases:
  - es: plantar cara a alguien
    en: to stand up to someone
    bg: опълчвам се на някого
    de: jemandem die Stirn bieten
    fr: tenir tête à quelqu’un
    it: tenere testa a qualcuno
    pt: enfrentar alguém
    ru: давать отпор кому-либо

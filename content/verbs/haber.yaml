infinitive: haber
rank: 4
publishedAt: 2026-12-14
image: [round-pushpin, check-mark]
english: [have, has, had, had, having]
omitTenses: [presentProgressive, imperfectProgressive, imperative, negativeImperative]
note:
  en: Haber is the auxiliary of the compound tenses (he comido). On its own it means “there is” or “there are” and stays in the third person singular (hay, había, hubo).
  bg: Haber е спомагателният глагол в сложните времена (he comido). Самостоятелно означава „има“ и стои само в трето лице единствено число (hay, había, hubo).
  de: Haber ist das Hilfsverb der zusammengesetzten Zeiten (he comido). Allein bedeutet es „es gibt“ und steht in der dritten Person Singular (hay, había, hubo).
  fr: Haber est l’auxiliaire des temps composés (he comido). Seul, il signifie « il y a » et reste à la troisième personne du singulier (hay, había, hubo).
  it: Haber è l’ausiliare dei tempi composti (he comido). Da solo significa «c’è» o «ci sono» e resta alla terza persona singolare (hay, había, hubo).
  pt: Haber é o auxiliar dos tempos compostos (he comido). Sozinho, significa “haver” ou “existir” e fica na terceira pessoa do singular (hay, había, hubo).
  ru: Haber — вспомогательный глагол в сложных временах (he comido). Сам по себе он значит «есть, имеется» и стоит в третьем лице единственного числа (hay, había, hubo).
meanings:
  en: [to have (auxiliary), to exist (there is or there are)]
  bg: [съм (спомагателен глагол), има]
  de: [haben (Hilfsverb), vorhanden sein]
  fr: [avoir (auxiliaire), y avoir]
  it: [avere (ausiliare), esserci]
  pt: [ter (auxiliar), haver]
  ru: [быть (вспомогательный глагол), иметься]
synonyms: [existir]
examples:
  - form: present el
    es: _Hay_ una farmacia al final de la calle.
    en: There is a chemist’s at the end of the street.
    bg: В края на улицата има аптека.
    de: Am Ende der Straße gibt es eine Apotheke.
    fr: Il y a une pharmacie au bout de la rue.
    it: C’è una farmacia in fondo alla strada.
    pt: Há uma farmácia no fim da rua.
    ru: В конце улицы есть аптека.
  - form: preterite el
    es: Anoche _hubo_ un apagón en todo el barrio.
    en: There was a power cut across the whole neighbourhood last night.
    bg: Снощи спря токът в целия квартал.
    de: Gestern Abend gab es im ganzen Viertel einen Stromausfall.
    fr: Hier soir, il y a eu une panne de courant dans tout le quartier.
    it: Ieri sera c’è stato un blackout in tutto il quartiere.
    pt: Ontem à noite houve um apagão no bairro inteiro.
    ru: Вчера вечером во всём районе отключился свет.
  - form: imperfect el
    es: Antes _había_ dos cines en esta plaza.
    en: There used to be two cinemas in this square.
    bg: Преди на този площад имаше две кина.
    de: Früher gab es an diesem Platz zwei Kinos.
    fr: Avant, il y avait deux cinémas sur cette place.
    it: Prima c’erano due cinema in questa piazza.
    pt: Antes havia dois cinemas nesta praça.
    ru: Раньше на этой площади было два кинотеатра.
  - form: future el
    es: Mañana _habrá_ niebla en la costa.
    en: There will be fog on the coast tomorrow.
    bg: Утре по крайбрежието ще има мъгла.
    de: Morgen wird es an der Küste Nebel geben.
    fr: Demain, il y aura du brouillard sur la côte.
    it: Domani ci sarà nebbia sulla costa.
    pt: Amanhã haverá neblina no litoral.
    ru: Завтра на побережье будет туман.
  - form: presentSubjunctive el
    es: No creo que _haya_ sitio para todos.
    en: I don’t think there is room for everyone.
    bg: Не мисля, че има място за всички.
    de: Ich glaube nicht, dass es Platz für alle gibt.
    fr: Je ne crois pas qu’il y ait de la place pour tout le monde.
    it: Non credo che ci sia posto per tutti.
    pt: Não acho que haja lugar para todos.
    ru: Не думаю, что места хватит всем.
phrases:
  - es: hay que
    en: one has to
    bg: трябва да
    de: man muss
    fr: il faut
    it: bisogna
    pt: é preciso
    ru: нужно, надо
  - es: no hay de qué
    en: don’t mention it
    bg: няма защо
    de: keine Ursache
    fr: il n’y a pas de quoi
    it: non c’è di che
    pt: não há de quê
    ru: не за что

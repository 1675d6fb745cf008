infinitive: negociar
rank: 491
publishedAt: 2027-03-15
image: [briefcase, handshake]
english: [negotiate, negotiates, negotiated, negotiated, negotiating]
meanings:
  en: [to negotiate, to trade]
  bg: [преговарям, договарям, търгувам]
  de: [verhandeln, aushandeln, handeln]
  fr: [négocier]
  it: [negoziare, trattare]
  pt: [negociar]
  ru: [вести переговоры, торговать]
synonyms: [pactar]
examples:
  - form: present tu
    es: _Negocias_ mejor que cualquier abogado.
    en: You negotiate better than any lawyer.
    bg: Преговаряш по-добре от всеки адвокат.
    de: Du verhandelst besser als jeder Anwalt.
    fr: Tu négocies mieux que n’importe quel avocat.
    it: Negozi meglio di qualsiasi avvocato.
    pt: Você negocia melhor que qualquer advogado.
    ru: Ты ведёшь переговоры лучше любого адвоката.
  - form: preterite yo
    es: _Negocié_ mi sueldo antes de aceptar el puesto.
    en: I negotiated my salary before accepting the job.
    bg: Договорих заплатата си, преди да приема работата.
    de: Ich habe mein Gehalt ausgehandelt, bevor ich die Stelle annahm.
    fr: J’ai négocié mon salaire avant d’accepter le poste.
    it: Ho negoziato lo stipendio prima di accettare il posto.
    pt: Negociei meu salário antes de aceitar o cargo.
    ru: Я договорился о зарплате, прежде чем согласиться на эту должность.
  - form: presentProgressive ellos
    es: Los sindicatos _están negociando_ un nuevo convenio.
    en: The unions are negotiating a new agreement.
    bg: Синдикатите преговарят за нов колективен договор.
    de: Die Gewerkschaften verhandeln gerade über einen neuen Tarifvertrag.
    fr: Les syndicats négocient une nouvelle convention collective.
    it: I sindacati stanno negoziando un nuovo contratto collettivo.
    pt: Os sindicatos estão negociando um novo acordo coletivo.
    ru: Профсоюзы ведут переговоры о новом коллективном договоре.
phrases:
  - es: sentarse a negociar
    en: to come to the negotiating table
    bg: сядам на масата за преговори
    de: sich an den Verhandlungstisch setzen
    fr: s’asseoir à la table des négociations
    it: sedersi al tavolo delle trattative
    pt: sentar-se para negociar
    ru: сесть за стол переговоров

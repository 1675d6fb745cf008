infinitive: analizar
rank: 262
publishedAt: 2026-12-14
image: [microscope, bar-chart]
english: [analyse, analyses, analysed, analysed, analysing]
meanings:
  en: [to analyse]
  bg: [анализирам]
  de: [analysieren, untersuchen]
  fr: [analyser]
  it: [analizzare]
  pt: [analisar]
  ru: [анализировать]
synonyms: [examinar, estudiar]
examples:
  - form: present el
    es: Un laboratorio _analiza_ el agua cada semana.
    en: A laboratory analyses the water every week.
    bg: Лаборатория анализира водата всяка седмица.
    de: Ein Labor untersucht das Wasser jede Woche.
    fr: Un laboratoire analyse l’eau chaque semaine.
    it: Un laboratorio analizza l’acqua ogni settimana.
    pt: Um laboratório analisa a água toda semana.
    ru: Лаборатория каждую неделю делает анализ воды.
  - form: preterite yo
    es: Para mi tesis _analicé_ cientos de cartas antiguas.
    en: For my thesis I analysed hundreds of old letters.
    bg: За дисертацията си анализирах стотици стари писма.
    de: Für meine Doktorarbeit habe ich Hunderte alter Briefe analysiert.
    fr: Pour ma thèse, j’ai analysé des centaines de lettres anciennes.
    it: Per la tesi ho analizzato centinaia di lettere antiche.
    pt: Para a minha tese, analisei centenas de cartas antigas.
    ru: Для диссертации я проанализировал сотни старинных писем.
  - form: presentProgressive nosotros
    es: _Estamos analizando_ los resultados de la encuesta.
    en: We are analysing the results of the survey.
    bg: В момента анализираме резултатите от анкетата.
    de: Wir analysieren gerade die Ergebnisse der Umfrage.
    fr: Nous sommes en train d’analyser les résultats du sondage.
    it: Stiamo analizzando i risultati del sondaggio.
    pt: Estamos analisando os resultados da pesquisa.
    ru: Сейчас мы анализируем результаты опроса.
phrases:
  - es: analizar a fondo
    en: to analyse in depth
    bg: анализирам задълбочено
    de: gründlich analysieren
    fr: analyser en profondeur
    it: analizzare a fondo
    pt: analisar a fundo
    ru: тщательно анализировать

infinitive: despedirse
rank: 218
publishedAt: 2026-12-14
image: [waving-hand, train]
english: [say goodbye, says goodbye, said goodbye, said goodbye, saying goodbye]
meanings:
  en: [to say goodbye]
  bg: [сбогувам се]
  de: [sich verabschieden]
  fr: [dire au revoir, prendre congé]
  it: [congedarsi, salutare (andando via)]
  pt: [despedir-se]
  ru: [прощаться]
antonyms: [saludar]
examples:
  - form: present ellos
    es: Mis amigas siempre _se despiden_ con dos besos.
    en: My friends always say goodbye with two kisses.
    bg: Приятелките ми винаги се сбогуват с две целувки.
    de: Meine Freundinnen verabschieden sich immer mit zwei Küsschen.
    fr: Mes amies se disent toujours au revoir avec deux bises.
    it: Le mie amiche si salutano sempre con due baci.
    pt: Minhas amigas sempre se despedem com dois beijos.
    ru: Мои подруги на прощание всегда целуются два раза.
  - form: preterite nosotros
    es: _Nos despedimos_ en el andén aquella mañana.
    en: We said goodbye on the platform that morning.
    bg: Онази сутрин се сбогувахме на перона.
    de: An jenem Morgen verabschiedeten wir uns auf dem Bahnsteig.
    fr: Ce matin-là, nous nous sommes dit au revoir sur le quai.
    it: Quella mattina ci siamo salutati al binario.
    pt: Nós nos despedimos na plataforma naquela manhã.
    ru: В то утро мы попрощались на перроне.
  - form: imperative tu
    es: _Despídete_ de los abuelos, que nos vamos.
    en: Say goodbye to Grandma and Grandad; we’re leaving.
    bg: Кажи довиждане на баба и дядо, тръгваме си.
    de: Verabschiede dich von Oma und Opa, wir gehen.
    fr: Dis au revoir à papi et mamie, on s’en va.
    it: Saluta i nonni, ce ne andiamo.
    pt: Despeça-se dos seus avós, que já vamos embora.
    ru: Попрощайся с бабушкой и дедушкой, мы уходим.
phrases:
  - es: despedirse a la francesa
    en: to leave without saying goodbye
    bg: измъквам се по английски
    de: sich auf Französisch verabschieden
    fr: filer à l’anglaise
    it: andarsene all’inglese
    pt: sair à francesa
    ru: уйти по-английски

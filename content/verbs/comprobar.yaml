infinitive: comprobar
rank: 360
publishedAt: 2026-12-14
image: [face-with-monocle, check-box-with-check]
english: [check, checks, checked, checked, checking]
meanings:
  en: [to check, to verify]
  bg: [проверявам]
  de: [überprüfen, feststellen]
  fr: [vérifier, constater]
  it: [verificare, controllare]
  pt: [verificar, conferir, comprovar]
  ru: [проверять, убеждаться]
synonyms: [verificar, revisar]
examples:
  - form: present yo
    es: Siempre _compruebo_ el gas antes de salir.
    en: I always check the gas before going out.
    bg: Винаги проверявам газта, преди да изляза.
    de: Ich überprüfe immer das Gas, bevor ich gehe.
    fr: Je vérifie toujours le gaz avant de sortir.
    it: Controllo sempre il gas prima di uscire.
    pt: Sempre verifico o gás antes de sair.
    ru: Я всегда проверяю газ перед уходом.
  - form: preterite el
    es: El revisor _comprobó_ nuestros billetes.
    en: The inspector checked our tickets.
    bg: Кондукторът провери билетите ни.
    de: Der Schaffner kontrollierte unsere Fahrkarten.
    fr: Le contrôleur a vérifié nos billets.
    it: Il controllore ha verificato i nostri biglietti.
    pt: O fiscal conferiu nossas passagens.
    ru: Контролёр проверил наши билеты.
  - form: imperative ellos
    es: Por favor, _comprueben_ que llevan todo su equipaje.
    en: Please check that you have all your luggage with you.
    bg: Моля, проверете дали носите целия си багаж.
    de: Bitte überprüfen Sie, ob Sie Ihr gesamtes Gepäck dabeihaben.
    fr: Veuillez vérifier que vous avez tous vos bagages.
    it: Per favore, controllate di avere tutti i vostri bagagli.
    pt: Por favor, verifiquem se estão com toda a sua bagagem.
    ru: Пожалуйста, проверьте, весь ли багаж при вас.
phrases:
  - es: comprobar los datos
    en: to check the details
    bg: проверявам данните
    de: die Angaben überprüfen
    fr: vérifier les données
    it: verificare i dati
    pt: conferir os dados
    ru: проверять данные

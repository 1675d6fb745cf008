infinitive: hablar
rank: 20
publishedAt: 2026-12-14
image: [grinning-face, speech-balloon]
english: [speak, speaks, spoke, spoken, speaking]
meanings:
  en: [to speak, to talk]
  bg: [говоря, разговарям]
  de: [sprechen, reden]
  fr: [parler]
  it: [parlare]
  pt: [falar]
  ru: [говорить, разговаривать]
synonyms: [conversar, charlar]
antonyms: [callar]
examples:
  - form: present tu
    es: _Hablas_ muy bien español, ¿dónde lo aprendiste?
    en: You speak Spanish very well; where did you learn it?
    bg: Говориш много добре испански, къде го научи?
    de: Du sprichst sehr gut Spanisch, wo hast du es gelernt?
    fr: Tu parles très bien espagnol, où l’as-tu appris ?
    it: Parli molto bene lo spagnolo, dove l’hai imparato?
    pt: Você fala espanhol muito bem, onde aprendeu?
    ru: Ты очень хорошо говоришь по-испански. Где ты его выучил?
  - form: preterite yo
    es: Anoche _hablé_ con mi hermano por teléfono.
    en: I spoke to my brother on the phone last night.
    bg: Снощи говорих с брат си по телефона.
    de: Gestern Abend habe ich mit meinem Bruder telefoniert.
    fr: Hier soir, j’ai parlé à mon frère au téléphone.
    it: Ieri sera ho parlato al telefono con mio fratello.
    pt: Ontem à noite falei com meu irmão por telefone.
    ru: Вчера вечером я говорил с братом по телефону.
  - form: imperfect ellos
    es: Mis padres _hablaban_ gallego entre ellos.
    en: My parents used to speak Galician to each other.
    bg: Родителите ми говореха галисийски помежду си.
    de: Meine Eltern sprachen untereinander Galicisch.
    fr: Mes parents parlaient galicien entre eux.
    it: I miei genitori parlavano galiziano tra loro.
    pt: Meus pais falavam galego entre eles.
    ru: Мои родители говорили между собой по-галисийски.
  - form: future nosotros
    es: Ya _hablaremos_ del precio más adelante.
    en: We’ll talk about the price later on.
    bg: За цената ще говорим по-нататък.
    de: Über den Preis werden wir später sprechen.
    fr: Nous parlerons du prix plus tard.
    it: Del prezzo parleremo più avanti.
    pt: Falaremos do preço mais adiante.
    ru: О цене мы поговорим позже.
  - form: presentProgressive el
    es: La directora _está hablando_ con un cliente.
    en: The manager is talking to a client.
    bg: Директорката говори с клиент.
    de: Die Direktorin spricht gerade mit einem Kunden.
    fr: La directrice est en train de parler avec un client.
    it: La direttrice sta parlando con un cliente.
    pt: A diretora está falando com um cliente.
    ru: Директор сейчас разговаривает с клиентом.
  - form: presentSubjunctive vosotros
    es: Necesito que _habléis_ un poco más despacio.
    en: I need you all to speak a little more slowly.
    bg: Трябва да ми говорите малко по-бавно.
    de: Ihr müsst bitte etwas langsamer sprechen.
    fr: J’ai besoin que vous parliez un peu plus lentement.
    it: Ho bisogno che parliate un po’ più lentamente.
    pt: Preciso que vocês falem um pouco mais devagar.
    ru: Мне нужно, чтобы вы говорили чуть медленнее.
phrases:
  - es: ¡ni hablar!
    en: no way!
    bg: и дума да не става!
    de: kommt nicht infrage!
    fr: pas question !
    it: non se ne parla!
    pt: nem pensar!
    ru: и речи быть не может!
  - es: hablar por los codos
    en: to talk nineteen to the dozen
    bg: не си затварям устата
    de: reden wie ein Wasserfall
    fr: être un moulin à paroles
    it: parlare a macchinetta
    pt: falar pelos cotovelos
    ru: болтать без умолку

infinitive: creer
rank: 18
publishedAt: 2026-12-14
image: [thought-balloon, baby-angel]
english: [believe, believes, believed, believed, believing]
meanings:
  en: [to believe, to think]
  bg: [вярвам, мисля]
  de: [glauben, meinen]
  fr: [croire, penser]
  it: [credere, pensare]
  pt: [acreditar, crer, achar]
  ru: [верить, считать]
reflexive: creerse
synonyms: [pensar, opinar]
antonyms: [dudar]
examples:
  - form: present yo
    es: _Creo_ que la farmacia ya está cerrada.
    en: I think the chemist’s is already closed.
    bg: Мисля, че аптеката вече е затворена.
    de: Ich glaube, die Apotheke hat schon zu.
    fr: Je crois que la pharmacie est déjà fermée.
    it: Credo che la farmacia sia già chiusa.
    pt: Acho que a farmácia já está fechada.
    ru: Думаю, аптека уже закрыта.
  - form: preterite el
    es: Nadie _creyó_ la versión del conductor.
    en: Nobody believed the driver’s account.
    bg: Никой не повярва на версията на шофьора.
    de: Niemand glaubte der Darstellung des Fahrers.
    fr: Personne n’a cru la version du conducteur.
    it: Nessuno ha creduto alla versione del conducente.
    pt: Ninguém acreditou na versão do motorista.
    ru: Никто не поверил версии водителя.
  - form: imperfect nosotros
    es: De pequeños _creíamos_ en los fantasmas.
    en: When we were little, we believed in ghosts.
    bg: Като малки вярвахме в призраци.
    de: Als Kinder glaubten wir an Gespenster.
    fr: Petits, nous croyions aux fantômes.
    it: Da piccoli credevamo ai fantasmi.
    pt: Quando pequenos, acreditávamos em fantasmas.
    ru: В детстве мы верили в привидения.
  - form: future ellos
    es: Sin una foto, mis amigos no me _creerán_.
    en: Without a photo, my friends won’t believe me.
    bg: Без снимка приятелите ми няма да ми повярват.
    de: Ohne Foto werden mir meine Freunde nicht glauben.
    fr: Sans photo, mes amis ne me croiront pas.
    it: Senza una foto, i miei amici non mi crederanno.
    pt: Sem uma foto, meus amigos não vão acreditar em mim.
    ru: Без фотографии друзья мне не поверят.
  - form: presentProgressive el
    es: Por fin el equipo _está creyendo_ en sus posibilidades.
    en: The team is finally believing in itself.
    bg: Най-сетне отборът вярва във възможностите си.
    de: Endlich glaubt die Mannschaft an ihre Chancen.
    fr: L’équipe croit enfin en ses chances.
    it: Finalmente la squadra sta credendo nelle proprie possibilità.
    pt: Finalmente o time está acreditando nas suas chances.
    ru: Наконец-то команда верит в свои силы.
  - form: presentSubjunctive tu
    es: Aunque no lo _creas_, sé cocinar.
    en: You may not believe it, but I can cook.
    bg: Може и да не вярваш, но умея да готвя.
    de: Auch wenn du es nicht glaubst, ich kann kochen.
    fr: Même si tu ne le crois pas, je sais cuisiner.
    it: Anche se non ci credi, so cucinare.
    pt: Você pode não acreditar, mas eu sei cozinhar.
    ru: Хочешь верь, хочешь нет, но я умею готовить.
phrases:
  - es: ¡Ya lo creo!
    en: I should say so!
    bg: И още как!
    de: Und ob!
    fr: Et comment !
    it: Eccome!
    pt: Com certeza!
    ru: Ещё бы!
  - es: ver para creer
    en: seeing is believing
    bg: око да види, ръка да пипне
    de: das muss man gesehen haben, um es zu glauben
    fr: il faut le voir pour le croire
    it: vedere per credere
    pt: ver para crer
    ru: пока не увидишь, не поверишь

infinitive: salir
rank: 37
publishedAt: 2026-12-14
image: [door, person-running mirrored]
english: [go out, goes out, went out, gone out, going out]
meanings:
  en: [to go out, to leave, to come out]
  bg: [излизам, тръгвам]
  de: [hinausgehen, ausgehen, abfahren]
  fr: [sortir, partir]
  it: [uscire, partire]
  pt: [sair, partir]
  ru: [выходить, отправляться]
reflexive: salirse
synonyms: [partir, marcharse]
antonyms: [entrar, llegar]
examples:
  - form: present yo
    es: Los viernes _salgo_ del trabajo a las tres.
    en: On Fridays I leave work at three.
    bg: В петък излизам от работа в три.
    de: Freitags mache ich um drei Feierabend.
    fr: Le vendredi, je sors du travail à trois heures.
    it: Il venerdì esco dal lavoro alle tre.
    pt: Às sextas, saio do trabalho às três.
    ru: По пятницам я ухожу с работы в три.
  - form: preterite el
    es: El vuelo _salió_ con una hora de retraso.
    en: The flight left an hour late.
    bg: Самолетът излетя с един час закъснение.
    de: Der Flug startete mit einer Stunde Verspätung.
    fr: Le vol est parti avec une heure de retard.
    it: Il volo è partito con un’ora di ritardo.
    pt: O voo saiu com uma hora de atraso.
    ru: Рейс вылетел с опозданием на час.
  - form: imperfect vosotros
    es: De jóvenes, ¿_salíais_ mucho por la noche?
    en: Did you all go out much at night when you were young?
    bg: Като млади често ли излизахте вечер?
    de: Seid ihr in eurer Jugend abends oft ausgegangen?
    fr: Quand vous étiez jeunes, vous sortiez beaucoup le soir ?
    it: Da giovani uscivate molto la sera?
    pt: Quando jovens, vocês saíam muito à noite?
    ru: В молодости вы часто ходили куда-нибудь по вечерам?
  - form: future nosotros
    es: _Saldremos_ temprano para evitar los atascos.
    en: We will leave early to avoid the traffic jams.
    bg: Ще тръгнем рано, за да избегнем задръстванията.
    de: Wir werden früh losfahren, um die Staus zu vermeiden.
    fr: Nous partirons tôt pour éviter les embouteillages.
    it: Partiremo presto per evitare le code.
    pt: Sairemos cedo para evitar os engarrafamentos.
    ru: Мы выедем пораньше, чтобы не попасть в пробки.
  - form: presentProgressive ellos
    es: Los alumnos ya _están saliendo_ de clase.
    en: The pupils are already coming out of class.
    bg: Учениците вече излизат от час.
    de: Die Schüler kommen schon aus dem Unterricht.
    fr: Les élèves sont déjà en train de sortir de classe.
    it: Gli alunni stanno già uscendo dall’aula.
    pt: Os alunos já estão saindo da aula.
    ru: Ученики уже выходят из класса.
  - form: presentSubjunctive tu
    es: No quiero que _salgas_ con el pelo mojado.
    en: I don’t want you to go out with wet hair.
    bg: Не искам да излизаш с мокра коса.
    de: Ich will nicht, dass du mit nassen Haaren rausgehst.
    fr: Je ne veux pas que tu sortes les cheveux mouillés.
    it: Non voglio che tu esca con i capelli bagnati.
    pt: Não quero que você saia com o cabelo molhado.
    ru: Не хочу, чтобы ты выходил с мокрыми волосами.
phrases:
  - es: salir de fiesta
    en: to go out partying
    bg: излизам на купон
    de: feiern gehen
    fr: sortir faire la fête
    it: uscire a far festa
    pt: ir para a balada
    ru: ходить на вечеринки
  - es: salir bien
    en: to turn out well
    bg: получава се добре
    de: gut ausgehen, gelingen
    fr: bien se passer
    it: andare bene, riuscire
    pt: dar certo
    ru: хорошо получаться

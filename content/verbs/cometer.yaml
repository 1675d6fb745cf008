infinitive: cometer
rank: 301
publishedAt: 2026-12-14
image: [person-supervillain, money-bag]
english: [commit, commits, committed, committed, committing]
meanings:
  en: [to commit, to make (a mistake)]
  bg: [извършвам, допускам (грешка)]
  de: [begehen, (einen Fehler) machen]
  fr: [commettre]
  it: [commettere]
  pt: [cometer]
  ru: [совершать, допускать (ошибку)]
synonyms: [perpetrar, incurrir]
examples:
  - form: present yo
    es: Todavía _cometo_ muchas faltas de ortografía.
    en: I still make a lot of spelling mistakes.
    bg: Все още допускам много правописни грешки.
    de: Ich mache immer noch viele Rechtschreibfehler.
    fr: Je fais encore beaucoup de fautes d’orthographe.
    it: Faccio ancora molti errori di ortografia.
    pt: Ainda cometo muitos erros de ortografia.
    ru: Я всё ещё делаю много орфографических ошибок.
  - form: preterite el
    es: Nadie sabe quién _cometió_ el robo.
    en: Nobody knows who committed the robbery.
    bg: Никой не знае кой е извършил обира.
    de: Niemand weiß, wer den Raub begangen hat.
    fr: Personne ne sait qui a commis le vol.
    it: Nessuno sa chi ha commesso il furto.
    pt: Ninguém sabe quem cometeu o roubo.
    ru: Никто не знает, кто совершил кражу.
  - form: presentProgressive vosotros
    es: _Estáis cometiendo_ una injusticia con ese chico.
    en: You are all doing that boy an injustice.
    bg: Извършвате несправедливост спрямо това момче.
    de: Ihr tut diesem Jungen gerade Unrecht.
    fr: Vous êtes en train de commettre une injustice envers ce garçon.
    it: State commettendo un’ingiustizia nei confronti di quel ragazzo.
    pt: Vocês estão cometendo uma injustiça com esse rapaz.
    ru: Вы несправедливо поступаете с этим парнем.
phrases:
  - es: cometer un error
    en: to make a mistake
    bg: допускам грешка
    de: einen Fehler machen
    fr: commettre une erreur
    it: commettere un errore
    pt: cometer um erro
    ru: совершать ошибку

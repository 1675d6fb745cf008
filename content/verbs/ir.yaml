infinitive: ir
rank: 7
publishedAt: 2026-12-14
image: [person-walking mirrored, right-arrow]
english: [go, goes, went, gone, going]
meanings:
  en: [to go]
  bg: [отивам, ходя]
  de: [gehen, fahren]
  fr: [aller]
  it: [andare]
  pt: [ir]
  ru: [идти, ехать]
reflexive: irse
synonyms: [acudir, dirigirse]
antonyms: [venir]
examples:
  - form: present yo
    es: _Voy_ al trabajo en bicicleta.
    en: I go to work by bike.
    bg: Ходя на работа с колело.
    de: Ich fahre mit dem Rad zur Arbeit.
    fr: Je vais au travail à vélo.
    it: Vado al lavoro in bicicletta.
    pt: Vou para o trabalho de bicicleta.
    ru: Я езжу на работу на велосипеде.
  - form: preterite vosotros
    es: ¿Al final _fuisteis_ al concierto?
    en: Did you all go to the concert in the end?
    bg: В крайна сметка отидохте ли на концерта?
    de: Seid ihr dann doch zum Konzert gegangen?
    fr: Finalement, vous êtes allés au concert ?
    it: Alla fine siete andati al concerto?
    pt: Afinal, vocês foram ao show?
    ru: Вы в итоге сходили на концерт?
  - form: imperfect nosotros
    es: Todos los veranos _íbamos_ al pueblo.
    en: Every summer we used to go to our village.
    bg: Всяко лято ходехме на село.
    de: Jeden Sommer fuhren wir in unser Dorf.
    fr: Tous les étés, nous allions au village.
    it: Ogni estate andavamo al paese.
    pt: Todo verão, íamos para a nossa cidadezinha.
    ru: Каждое лето мы ездили в деревню.
  - form: future ellos
    es: Mis tíos _irán_ a Galicia en agosto.
    en: My aunt and uncle will go to Galicia in August.
    bg: Леля и чичо ще отидат в Галисия през август.
    de: Meine Tante und mein Onkel fahren im August nach Galicien.
    fr: Mon oncle et ma tante iront en Galice en août.
    it: I miei zii andranno in Galizia ad agosto.
    pt: Meus tios irão para a Galícia em agosto.
    ru: Мои дядя и тётя поедут в Галисию в августе.
  - form: presentProgressive el
    es: De momento, todo _está yendo_ muy bien.
    en: So far, everything is going very well.
    bg: Засега всичко върви много добре.
    de: Bis jetzt läuft alles sehr gut.
    fr: Pour l’instant, tout se passe très bien.
    it: Per ora sta andando tutto molto bene.
    pt: Por enquanto, tudo está indo muito bem.
    ru: Пока всё идёт очень хорошо.
  - form: presentSubjunctive tu
    es: Es mejor que _vayas_ al médico hoy.
    en: You had better go to the doctor today.
    bg: По-добре е да отидеш на лекар днес.
    de: Es ist besser, wenn du heute zum Arzt gehst.
    fr: Il vaut mieux que tu ailles chez le médecin aujourd’hui.
    it: È meglio che tu vada dal medico oggi.
    pt: É melhor você ir ao médico hoje.
    ru: Тебе лучше сегодня сходить к врачу.
phrases:
  - es: ir de compras
    en: to go shopping
    bg: ходя на пазар
    de: einkaufen gehen
    fr: faire les magasins
    it: andare a fare spese
    pt: ir às compras
    ru: ходить по магазинам
  - es: ir al grano
    en: to get to the point
    bg: говоря по същество
    de: zur Sache kommen
    fr: aller droit au but
    it: andare al sodo
    pt: ir direto ao ponto
    ru: переходить к делу

infinitive: bailar
rank: 346
publishedAt: 2026-12-14
image: [woman-dancing, musical-notes]
english: [dance, dances, danced, danced, dancing]
meanings:
  en: [to dance]
  bg: [танцувам]
  de: [tanzen]
  fr: [danser]
  it: [ballare]
  pt: [dançar]
  ru: [танцевать]
synonyms: [danzar]
examples:
  - form: present tu
    es: ¿_Bailas_ conmigo esta canción?
    en: Will you dance with me to this song?
    bg: Ще танцуваш ли с мен на тази песен?
    de: Tanzt du zu diesem Lied mit mir?
    fr: Tu danses avec moi sur cette chanson ?
    it: Balli con me questa canzone?
    pt: Você dança esta música comigo?
    ru: Потанцуешь со мной под эту песню?
  - form: preterite ellos
    es: Los novios _bailaron_ un vals precioso.
    en: The bride and groom danced a beautiful waltz.
    bg: Младоженците изтанцуваха прекрасен валс.
    de: Das Brautpaar tanzte einen wunderschönen Walzer.
    fr: Les mariés ont dansé une magnifique valse.
    it: Gli sposi hanno ballato un valzer bellissimo.
    pt: Os noivos dançaram uma valsa linda.
    ru: Молодожёны станцевали прекрасный вальс.
  - form: imperfect el
    es: De joven, Carmen _bailaba_ flamenco en Granada.
    en: When she was young, Carmen used to dance flamenco in Granada.
    bg: На младини Кармен танцуваше фламенко в Гранада.
    de: Als junge Frau tanzte Carmen in Granada Flamenco.
    fr: Dans sa jeunesse, Carmen dansait le flamenco à Grenade.
    it: Da giovane Carmen ballava il flamenco a Granada.
    pt: Quando jovem, Carmen dançava flamenco em Granada.
    ru: В молодости Кармен танцевала фламенко в Гранаде.
phrases:
  - es: sacar a bailar
    en: to ask to dance
    bg: каня на танц
    de: zum Tanz auffordern
    fr: inviter à danser
    it: invitare a ballare
    pt: tirar para dançar
    ru: приглашать на танец

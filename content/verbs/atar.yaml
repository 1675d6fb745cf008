infinitive: atar
rank: 536
publishedAt: 2026-12-14
image: [knot, running-shoe]
english: [tie, ties, tied, tied, tying]
meanings:
  en: [to tie, to tie up]
  bg: [връзвам, завързвам]
  de: [binden, festbinden]
  fr: [attacher, nouer]
  it: [legare, allacciare]
  pt: [amarrar, atar]
  ru: [завязывать, привязывать]
reflexive: atarse
synonyms: [amarrar, anudar]
antonyms: [desatar, soltar]
examples:
  - form: present yo
    es: Siempre _ato_ la bici a esta farola.
    en: I always chain my bike to this lamp post.
    bg: Винаги връзвам колелото за този стълб.
    de: Ich schließe mein Rad immer an dieser Laterne an.
    fr: J’attache toujours mon vélo à ce lampadaire.
    it: Lego sempre la bici a questo lampione.
    pt: Sempre prendo a bicicleta neste poste.
    ru: Я всегда пристёгиваю велосипед к этому фонарю.
  - form: preterite el
    es: El jinete _ató_ el caballo a un árbol.
    en: The rider tied the horse to a tree.
    bg: Ездачът върза коня за едно дърво.
    de: Der Reiter band das Pferd an einen Baum.
    fr: Le cavalier a attaché le cheval à un arbre.
    it: Il cavaliere ha legato il cavallo a un albero.
    pt: O cavaleiro amarrou o cavalo a uma árvore.
    ru: Всадник привязал лошадь к дереву.
  - form: imperative tu
    es: _Ata_ bien la bolsa antes de tirarla.
    en: Tie the bag up properly before you throw it away.
    bg: Завържи добре плика, преди да го изхвърлиш.
    de: Binde den Beutel gut zu, bevor du ihn wegwirfst.
    fr: Noue bien le sac avant de le jeter.
    it: Lega bene il sacchetto prima di buttarlo.
    pt: Amarre bem o saco antes de jogá-lo fora.
    ru: Хорошо завяжи пакет, прежде чем выбросить.
phrases:
  - es: atar cabos
    en: to put two and two together
    bg: навързвам нещата
    de: eins und eins zusammenzählen
    fr: faire le rapprochement
    it: fare due più due
    pt: ligar os pontos
    ru: сопоставить факты
  - es: atarse los cordones
    en: to tie one’s shoelaces
    bg: връзвам си връзките
    de: sich die Schuhe binden
    fr: faire ses lacets
    it: allacciarsi le scarpe
    pt: amarrar os cadarços
    ru: завязывать шнурки

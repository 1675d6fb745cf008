infinitive: mover
rank: 135
publishedAt: 2026-12-14
image: [chess-pawn, left-right-arrow]
english: [move, moves, moved, moved, moving]
meanings:
  en: [to move]
  bg: [движа, местя]
  de: [bewegen, verschieben]
  fr: [bouger, déplacer, remuer]
  it: [muovere, spostare]
  pt: [mover, mexer]
  ru: [двигать, шевелить]
reflexive: moverse
synonyms: [desplazar, trasladar]
examples:
  - form: present el
    es: Mi perra _mueve_ la cola cuando me ve.
    en: My dog wags her tail when she sees me.
    bg: Кучето ми маха с опашка, когато ме види.
    de: Meine Hündin wedelt mit dem Schwanz, wenn sie mich sieht.
    fr: Ma chienne remue la queue quand elle me voit.
    it: La mia cagnolina scodinzola quando mi vede.
    pt: Minha cachorra abana o rabo quando me vê.
    ru: Моя собака виляет хвостом, когда видит меня.
  - form: preterite nosotros
    es: Ayer _movimos_ el sofá para pintar la pared.
    en: Yesterday we moved the sofa to paint the wall.
    bg: Вчера преместихме дивана, за да боядисаме стената.
    de: Gestern haben wir das Sofa verschoben, um die Wand zu streichen.
    fr: Hier, nous avons déplacé le canapé pour peindre le mur.
    it: Ieri abbiamo spostato il divano per dipingere la parete.
    pt: Ontem afastamos o sofá para pintar a parede.
    ru: Вчера мы передвинули диван, чтобы покрасить стену.
  - form: negativeImperative tu
    es: _No muevas_ la cabeza mientras te corto el pelo.
    en: Don’t move your head while I’m cutting your hair.
    bg: Не си мърдай главата, докато те подстригвам.
    de: Beweg den Kopf nicht, während ich dir die Haare schneide.
    fr: Ne bouge pas la tête pendant que je te coupe les cheveux.
    it: Non muovere la testa mentre ti taglio i capelli.
    pt: Não mexa a cabeça enquanto eu corto seu cabelo.
    ru: Не двигай головой, пока я тебя стригу.
phrases:
  - es: no mover un dedo
    en: not to lift a finger
    bg: не си мръдвам пръста
    de: keinen Finger rühren
    fr: ne pas lever le petit doigt
    it: non muovere un dito
    pt: não mover uma palha
    ru: и пальцем не пошевелить

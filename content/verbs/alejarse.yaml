infinitive: alejarse
rank: 389
publishedAt: 2026-12-14
image: [person-walking, cityscape]
english: [move away, moves away, moved away, moved away, moving away]
meanings:
  en: [to move away, to drift apart]
  bg: [отдалечавам се]
  de: [sich entfernen, sich distanzieren]
  fr: [s’éloigner]
  it: [allontanarsi]
  pt: [afastar-se, distanciar-se]
  ru: [удаляться, отходить, отдаляться]
synonyms: [apartarse, distanciarse]
antonyms: [acercarse]
examples:
  - form: present el
    es: Por suerte, la tormenta ya _se aleja_.
    en: Luckily, the storm is now moving away.
    bg: За щастие бурята вече се отдалечава.
    de: Zum Glück zieht das Gewitter schon ab.
    fr: Heureusement, l’orage s’éloigne déjà.
    it: Per fortuna il temporale si sta già allontanando.
    pt: Por sorte, a tempestade já está se afastando.
    ru: К счастью, гроза уже удаляется.
  - form: preterite yo
    es: Con los años _me alejé_ de mis viejos amigos.
    en: Over the years I drifted away from my old friends.
    bg: С годините се отдалечих от старите си приятели.
    de: Mit den Jahren habe ich mich von meinen alten Freunden entfernt.
    fr: Avec les années, je me suis éloigné de mes vieux amis.
    it: Con gli anni mi sono allontanato dai miei vecchi amici.
    pt: Com os anos, me afastei dos meus velhos amigos.
    ru: С годами я отдалился от старых друзей.
  - form: negativeImperative vosotros
    es: Niños, _no os alejéis_ de la orilla.
    en: Children, don’t go far from the shore.
    bg: Деца, не се отдалечавайте от брега.
    de: Kinder, entfernt euch nicht vom Ufer.
    fr: Les enfants, ne vous éloignez pas du bord.
    it: Bambini, non allontanatevi dalla riva.
    pt: Crianças, não se afastem da beira.
    ru: Дети, не отплывайте далеко от берега.
phrases:
  - es: alejarse del tema
    en: to stray from the subject
    bg: отклонявам се от темата
    de: vom Thema abkommen
    fr: s’éloigner du sujet
    it: andare fuori tema
    pt: fugir do assunto
    ru: отклоняться от темы

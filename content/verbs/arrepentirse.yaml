infinitive: arrepentirse
rank: 269
publishedAt: 2026-12-14
image: [downcast-face-with-sweat, right-arrow-curving-left]
english: [regret it, regrets it, regretted it, regretted it, regretting it]
meanings:
  en: [to regret, to repent, to change one’s mind]
  bg: [съжалявам, разкайвам се, размислям]
  de: [bereuen, es sich anders überlegen]
  fr: [regretter, se repentir]
  it: [pentirsi]
  pt: [arrepender-se]
  ru: [жалеть, раскаиваться, передумывать]
synonyms: [lamentar]
examples:
  - form: present yo
    es: _Me arrepiento_ de haber vendido la moto.
    en: I regret selling the motorbike.
    bg: Съжалявам, че продадох мотора.
    de: Ich bereue es, das Motorrad verkauft zu haben.
    fr: Je regrette d’avoir vendu la moto.
    it: Mi pento di aver venduto la moto.
    pt: Eu me arrependo de ter vendido a moto.
    ru: Я жалею, что продал мотоцикл.
  - form: preterite el
    es: Sara _se arrepintió_ nada más enviar el mensaje.
    en: Sara regretted it as soon as she sent the message.
    bg: Сара съжали веднага щом изпрати съобщението.
    de: Sara bereute es, kaum dass sie die Nachricht abgeschickt hatte.
    fr: Sara l’a regretté dès qu’elle a envoyé le message.
    it: Sara si è pentita appena ha inviato il messaggio.
    pt: Sara se arrependeu assim que enviou a mensagem.
    ru: Сара пожалела, как только отправила сообщение.
  - form: future vosotros
    es: Venid a Cádiz, que no _os arrepentiréis_.
    en: Come to Cádiz, you won’t regret it.
    bg: Елате в Кадис, няма да съжалявате.
    de: Kommt nach Cádiz, ihr werdet es nicht bereuen.
    fr: Venez à Cadix, vous ne le regretterez pas.
    it: Venite a Cadice, non ve ne pentirete.
    pt: Venham a Cádis, vocês não vão se arrepender.
    ru: Приезжайте в Кадис, не пожалеете.
phrases:
  - es: arrepentirse en el último momento
    en: to back out at the last minute
    bg: отказвам се в последния момент
    de: im letzten Moment einen Rückzieher machen
    fr: se raviser au dernier moment
    it: ripensarci all’ultimo momento
    pt: desistir na última hora
    ru: передумать в последний момент

infinitive: calmarse
rank: 588
publishedAt: 2027-05-17
image: [face-exhaling, lotus]
english: [calm down, calms down, calmed down, calmed down, calming down]
meanings:
  en: [to calm down, to ease off]
  bg: [успокоявам се, утихвам]
  de: [sich beruhigen, nachlassen]
  fr: [se calmer]
  it: [calmarsi]
  pt: [acalmar-se]
  ru: [успокаиваться, утихать]
synonyms: [tranquilizarse, relajarse]
antonyms: [alterarse, enfadarse]
examples:
  - form: present el
    es: La niña solo _se calma_ en brazos.
    en: The little girl only calms down when she’s held.
    bg: Момиченцето се успокоява само на ръце.
    de: Die Kleine beruhigt sich nur auf dem Arm.
    fr: La petite ne se calme que dans les bras.
    it: La bambina si calma solo in braccio.
    pt: A menina só se acalma no colo.
    ru: Девочка успокаивается только на руках.
  - form: preterite yo
    es: Respiré hondo y poco a poco _me calmé_.
    en: I took a deep breath and gradually calmed down.
    bg: Поех дълбоко дъх и постепенно се успокоих.
    de: Ich atmete tief durch und beruhigte mich allmählich.
    fr: J’ai respiré à fond et je me suis calmé peu à peu.
    it: Ho fatto un respiro profondo e piano piano mi sono calmato.
    pt: Respirei fundo e aos poucos me acalmei.
    ru: Я глубоко вздохнул и понемногу успокоился.
  - form: imperative tu
    es: _Cálmate_ y cuéntame qué ha pasado.
    en: Calm down and tell me what’s happened.
    bg: Успокой се и ми разкажи какво стана.
    de: Beruhige dich und erzähl mir, was passiert ist.
    fr: Calme-toi et raconte-moi ce qui s’est passé.
    it: Calmati e raccontami che cosa è successo.
    pt: Acalme-se e me conte o que aconteceu.
    ru: Успокойся и расскажи мне, что случилось.
phrases:
  - es: cuando se calmen las aguas
    en: when the dust settles
    bg: когато страстите утихнат
    de: wenn sich die Wogen geglättet haben
    fr: quand les choses se seront tassées
    it: quando si calmeranno le acque
    pt: quando a poeira baixar
    ru: когда страсти улягутся

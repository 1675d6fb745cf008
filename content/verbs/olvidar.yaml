infinitive: olvidar
rank: 117
publishedAt: 2026-12-14
image: [person-facepalming, thought-balloon]
english: [forget, forgets, forgot, forgotten, forgetting]
meanings:
  en: [to forget]
  bg: [забравям]
  de: [vergessen]
  fr: [oublier]
  it: [dimenticare]
  pt: [esquecer]
  ru: [забывать]
reflexive: olvidarse
antonyms: [recordar, acordarse]
examples:
  - form: present el
    es: Mi madre nunca _olvida_ un cumpleaños.
    en: My mother never forgets a birthday.
    bg: Майка ми никога не забравя рожден ден.
    de: Meine Mutter vergisst nie einen Geburtstag.
    fr: Ma mère n’oublie jamais un anniversaire.
    it: Mia madre non dimentica mai un compleanno.
    pt: Minha mãe nunca esquece um aniversário.
    ru: Моя мама никогда не забывает о днях рождения.
  - form: preterite yo
    es: _Olvidé_ el paraguas en el autobús.
    en: I left my umbrella on the bus.
    bg: Забравих чадъра си в автобуса.
    de: Ich habe den Regenschirm im Bus vergessen.
    fr: J’ai oublié mon parapluie dans le bus.
    it: Ho dimenticato l’ombrello sull’autobus.
    pt: Esqueci o guarda-chuva no ônibus.
    ru: Я забыл зонт в автобусе.
  - form: negativeImperative vosotros
    es: _No olvidéis_ traer el bañador mañana.
    en: Don’t forget to bring your swimsuits tomorrow.
    bg: Не забравяйте да си донесете банските утре.
    de: Vergesst nicht, morgen eure Badesachen mitzubringen.
    fr: N’oubliez pas d’apporter votre maillot de bain demain.
    it: Non dimenticate di portare il costume domani.
    pt: Não esqueçam de trazer a roupa de banho amanhã.
    ru: Не забудьте завтра принести купальные костюмы.
phrases:
  - es: ¡Olvídalo!
    en: Forget it!
    bg: Забрави!
    de: Vergiss es!
    fr: Laisse tomber !
    it: Lascia perdere!
    pt: Esquece!
    ru: Забудь!

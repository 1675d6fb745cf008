infinitive: influir
rank: 547
publishedAt: 2027-04-19
image: [magnet, brain]
english: [influence, influences, influenced, influenced, influencing]
meanings:
  en: [to influence, to affect]
  bg: [влияя]
  de: [beeinflussen, sich auswirken]
  fr: [influencer, influer]
  it: [influire, influenzare]
  pt: [influenciar, influir]
  ru: [влиять]
synonyms: [afectar, influenciar]
examples:
  - form: present el
    es: El tiempo _influye_ en mi estado de ánimo.
    en: The weather affects my mood.
    bg: Времето влияе на настроението ми.
    de: Das Wetter beeinflusst meine Stimmung.
    fr: La météo influe sur mon humeur.
    it: Il tempo influisce sul mio umore.
    pt: O tempo influencia meu humor.
    ru: Погода влияет на моё настроение.
  - form: preterite ellos
    es: Sus viajes _influyeron_ mucho en su pintura.
    en: Her travels greatly influenced her painting.
    bg: Пътуванията ѝ повлияха силно на живописта ѝ.
    de: Ihre Reisen haben ihre Malerei stark beeinflusst.
    fr: Ses voyages ont beaucoup influencé sa peinture.
    it: I suoi viaggi hanno influito molto sulla sua pittura.
    pt: Suas viagens influenciaram muito sua pintura.
    ru: Путешествия сильно повлияли на её живопись.
  - form: presentPerfect tu
    es: Tú _has influido_ en mí más que nadie.
    en: You have influenced me more than anyone.
    bg: Ти си ми повлиял повече от всеки друг.
    de: Du hast mich mehr beeinflusst als jeder andere.
    fr: Tu m’as influencé plus que quiconque.
    it: Tu mi hai influenzato più di chiunque altro.
    pt: Você me influenciou mais do que ninguém.
    ru: Ты повлиял на меня больше, чем кто-либо другой.
phrases:
  - es: dejarse influir
    en: to let oneself be influenced
    bg: поддавам се на влияние
    de: sich beeinflussen lassen
    fr: se laisser influencer
    it: lasciarsi influenzare
    pt: deixar-se influenciar
    ru: поддаваться влиянию

infinitive: sufrir
rank: 130
publishedAt: 2026-12-14
image: [anguished-face, broken-heart]
english: [suffer, suffers, suffered, suffered, suffering]
meanings:
  en: [to suffer, to undergo]
  bg: [страдам, претърпявам]
  de: [leiden, erleiden]
  fr: [souffrir, subir]
  it: [soffrire, subire]
  pt: [sofrer]
  ru: [страдать, переносить]
synonyms: [padecer]
antonyms: [disfrutar, gozar]
examples:
  - form: present yo
    es: _Sufro_ de insomnio desde hace años.
    en: I have suffered from insomnia for years.
    bg: От години страдам от безсъние.
    de: Ich leide seit Jahren an Schlaflosigkeit.
    fr: Je souffre d’insomnie depuis des années.
    it: Soffro d’insonnia da anni.
    pt: Sofro de insônia há anos.
    ru: Я уже много лет страдаю бессонницей.
  - form: preterite el
    es: El puente _sufrió_ graves daños con la riada.
    en: The bridge suffered serious damage in the flood.
    bg: Мостът претърпя сериозни щети при наводнението.
    de: Die Brücke erlitt beim Hochwasser schwere Schäden.
    fr: Le pont a subi de gros dégâts lors de la crue.
    it: Il ponte ha subito gravi danni con la piena.
    pt: A ponte sofreu danos graves com a enchente.
    ru: Мост сильно пострадал от паводка.
  - form: presentPerfect vosotros
    es: Sé que _habéis sufrido_ mucho este año.
    en: I know you have all suffered a lot this year.
    bg: Знам, че много сте страдали тази година.
    de: Ich weiß, dass ihr dieses Jahr viel gelitten habt.
    fr: Je sais que vous avez beaucoup souffert cette année.
    it: So che avete sofferto molto quest’anno.
    pt: Sei que vocês sofreram muito este ano.
    ru: Я знаю, что вы много страдали в этом году.
phrases:
  - es: sufrir un accidente
    en: to have an accident
    bg: претърпявам злополука
    de: einen Unfall haben
    fr: avoir un accident
    it: avere un incidente
    pt: sofrer um acidente
    ru: попадать в аварию

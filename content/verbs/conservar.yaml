infinitive: conservar
rank: 410
publishedAt: 2026-12-14
image: [canned-food, snowflake]
english: [keep, keeps, kept, kept, keeping]
meanings:
  en: [to keep, to preserve]
  bg: [пазя, запазвам, съхранявам]
  de: [aufbewahren, bewahren, erhalten]
  fr: [conserver, garder]
  it: [conservare]
  pt: [conservar, guardar]
  ru: [хранить, сохранять]
reflexive: conservarse
synonyms: [guardar, mantener, preservar]
antonyms: [perder, tirar]
examples:
  - form: present yo
    es: Todavía _conservo_ mi primer oso de peluche.
    en: I still have my first teddy bear.
    bg: Още пазя първото си плюшено мече.
    de: Ich habe meinen ersten Teddybären immer noch.
    fr: Je garde encore mon premier ours en peluche.
    it: Conservo ancora il mio primo orsacchiotto.
    pt: Ainda guardo meu primeiro ursinho de pelúcia.
    ru: Я до сих пор храню своего первого плюшевого мишку.
  - form: preterite ellos
    es: Los arquitectos _conservaron_ la fachada original.
    en: The architects preserved the original façade.
    bg: Архитектите запазиха оригиналната фасада.
    de: Die Architekten bewahrten die ursprüngliche Fassade.
    fr: Les architectes ont conservé la façade d’origine.
    it: Gli architetti hanno conservato la facciata originale.
    pt: Os arquitetos conservaram a fachada original.
    ru: Архитекторы сохранили первоначальный фасад.
  - form: imperative el
    es: _Conserve_ su billete hasta el final del trayecto.
    en: Keep your ticket until the end of the journey.
    bg: Пазете билета си до края на пътуването.
    de: Bewahren Sie Ihre Fahrkarte bis zum Ende der Fahrt auf.
    fr: Conservez votre billet jusqu’à la fin du trajet.
    it: Conservi il biglietto fino alla fine del viaggio.
    pt: Guarde sua passagem até o fim do trajeto.
    ru: Сохраняйте билет до конца поездки.
phrases:
  - es: conservar la calma
    en: to keep calm
    bg: запазвам спокойствие
    de: Ruhe bewahren
    fr: garder son calme
    it: mantenere la calma
    pt: manter a calma
    ru: сохранять спокойствие

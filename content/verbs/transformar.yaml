infinitive: transformar
rank: 385
publishedAt: 2026-12-14
image: [bug, butterfly]
english: [transform, transforms, transformed, transformed, transforming]
meanings:
  en: [to transform, to turn into]
  bg: [преобразявам, превръщам]
  de: [verwandeln, umwandeln]
  fr: [transformer]
  it: [trasformare]
  pt: [transformar]
  ru: [преображать, превращать]
reflexive: transformarse
synonyms: [convertir, cambiar]
examples:
  - form: present ellos
    es: Estos molinos _transforman_ el viento en electricidad.
    en: These turbines turn wind into electricity.
    bg: Тези турбини превръщат вятъра в електричество.
    de: Diese Windräder wandeln Wind in Strom um.
    fr: Ces éoliennes transforment le vent en électricité.
    it: Queste pale eoliche trasformano il vento in elettricità.
    pt: Estas turbinas transformam o vento em eletricidade.
    ru: Эти ветряки превращают ветер в электричество.
  - form: preterite el
    es: La bruja _transformó_ al príncipe en rana.
    en: The witch turned the prince into a frog.
    bg: Вещицата превърна принца в жаба.
    de: Die Hexe verwandelte den Prinzen in einen Frosch.
    fr: La sorcière a transformé le prince en grenouille.
    it: La strega trasformò il principe in una rana.
    pt: A bruxa transformou o príncipe em sapo.
    ru: Ведьма превратила принца в лягушку.
  - form: nearFuture nosotros
    es: _Vamos a transformar_ el garaje en un taller.
    en: We are going to turn the garage into a workshop.
    bg: Ще превърнем гаража в работилница.
    de: Wir werden die Garage in eine Werkstatt umbauen.
    fr: Nous allons transformer le garage en atelier.
    it: Trasformeremo il garage in un laboratorio.
    pt: Vamos transformar a garagem em uma oficina.
    ru: Мы собираемся превратить гараж в мастерскую.
phrases:
  - es: transformar por completo
    en: to transform completely
    bg: преобразявам напълно
    de: völlig verwandeln
    fr: transformer complètement
    it: trasformare completamente
    pt: transformar por completo
    ru: полностью преображать

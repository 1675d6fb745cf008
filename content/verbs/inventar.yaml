infinitive: inventar
rank: 492
publishedAt: 2026-12-14
image: [light-bulb, gear]
english: [invent, invents, invented, invented, inventing]
meanings:
  en: [to invent, to make up]
  bg: [изобретявам, измислям]
  de: [erfinden]
  fr: [inventer]
  it: [inventare]
  pt: [inventar]
  ru: [изобретать, выдумывать]
reflexive: inventarse
synonyms: [crear, idear]
examples:
  - form: present ellos
    es: Mis hijas _inventan_ juegos con cualquier cosa.
    en: My daughters make up games with anything at all.
    bg: Дъщерите ми измислят игри с каквото им попадне.
    de: Meine Töchter erfinden mit allem Möglichen Spiele.
    fr: Mes filles inventent des jeux avec n’importe quoi.
    it: Le mie figlie inventano giochi con qualsiasi cosa.
    pt: Minhas filhas inventam brincadeiras com qualquer coisa.
    ru: Мои дочери придумывают игры из чего угодно.
  - form: preterite el
    es: ¿Sabes quién _inventó_ la fregona?
    en: Do you know who invented the mop?
    bg: Знаеш ли кой е изобретил мопа?
    de: Weißt du, wer den Wischmopp erfunden hat?
    fr: Tu sais qui a inventé le balai à franges ?
    it: Sai chi ha inventato il mocio?
    pt: Você sabe quem inventou o esfregão?
    ru: Ты знаешь, кто изобрёл швабру?
  - form: negativeImperative tu
    es: _No inventes_ excusas y ponte a estudiar.
    en: Stop making up excuses and get down to studying.
    bg: Не си измисляй оправдания и сядай да учиш.
    de: Erfinde keine Ausreden und fang an zu lernen.
    fr: N’invente pas d’excuses et mets-toi à réviser.
    it: Non inventare scuse e mettiti a studiare.
    pt: Não invente desculpas e vá estudar.
    ru: Не выдумывай отговорок и садись заниматься.
phrases:
  - es: no haber inventado la pólvora
    en: to be no genius
    bg: не блестя с ум
    de: das Pulver nicht erfunden haben
    fr: ne pas avoir inventé la poudre
    it: non essere un’aquila
    pt: não ser nenhum gênio
    ru: звёзд с неба не хватать

infinitive: lanzar
rank: 219
publishedAt: 2026-12-14
image: [person-playing-handball, rocket]
english: [throw, throws, threw, thrown, throwing]
meanings:
  en: [to throw, to launch]
  bg: [хвърлям, изстрелвам, пускам на пазара]
  de: [werfen, abschießen (Rakete), auf den Markt bringen]
  fr: [lancer]
  it: [lanciare]
  pt: [lançar, arremessar]
  ru: [бросать, запускать, выпускать]
reflexive: lanzarse
synonyms: [tirar, arrojar]
antonyms: [atrapar]
examples:
  - form: present ellos
    es: Los turistas _lanzan_ monedas a la fuente.
    en: Tourists throw coins into the fountain.
    bg: Туристите хвърлят монети във фонтана.
    de: Die Touristen werfen Münzen in den Brunnen.
    fr: Les touristes lancent des pièces dans la fontaine.
    it: I turisti lanciano monete nella fontana.
    pt: Os turistas jogam moedas na fonte.
    ru: Туристы бросают монеты в фонтан.
  - form: preterite yo
    es: _Lancé_ la pelota demasiado fuerte y rompí un cristal.
    en: I threw the ball too hard and broke a window.
    bg: Хвърлих топката твърде силно и счупих едно стъкло.
    de: Ich habe den Ball zu fest geworfen und eine Scheibe zerbrochen.
    fr: J’ai lancé la balle trop fort et j’ai cassé une vitre.
    it: Ho lanciato la palla troppo forte e ho rotto un vetro.
    pt: Lancei a bola com força demais e quebrei uma vidraça.
    ru: Я слишком сильно бросил мяч и разбил стекло.
  - form: nearFuture el
    es: El grupo _va a lanzar_ un disco en otoño.
    en: The band is going to release an album in the autumn.
    bg: Групата ще пусне албум през есента.
    de: Die Band wird im Herbst ein Album herausbringen.
    fr: Le groupe va sortir un album à l’automne.
    it: Il gruppo lancerà un disco in autunno.
    pt: A banda vai lançar um disco no outono.
    ru: Группа собирается выпустить альбом осенью.
phrases:
  - es: lanzar una indirecta
    en: to drop a hint
    bg: правя намек
    de: eine Anspielung machen
    fr: faire une allusion
    it: lanciare una frecciatina
    pt: mandar uma indireta
    ru: намекнуть

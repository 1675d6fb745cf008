infinitive: aparecer
rank: 94
publishedAt: 2026-12-14
image: [top-hat, rabbit-face]
english: [appear, appears, appeared, appeared, appearing]
meanings:
  en: [to appear, to turn up]
  bg: [появявам се]
  de: [erscheinen, auftauchen]
  fr: [apparaître]
  it: [apparire, comparire]
  pt: [aparecer]
  ru: [появляться, обнаруживаться]
synonyms: [surgir]
antonyms: [desaparecer]
examples:
  - form: present yo
    es: No _aparezco_ en la lista de invitados.
    en: I don’t appear on the guest list.
    bg: Няма ме в списъка с гости.
    de: Ich stehe nicht auf der Gästeliste.
    fr: Je n’apparais pas sur la liste des invités.
    it: Non compaio nella lista degli invitati.
    pt: Não apareço na lista de convidados.
    ru: Меня нет в списке гостей.
  - form: preterite ellos
    es: Al final, las gafas _aparecieron_ debajo del sofá.
    en: In the end, the glasses turned up under the sofa.
    bg: Накрая очилата се намериха под дивана.
    de: Am Ende tauchte die Brille unter dem Sofa auf.
    fr: Finalement, les lunettes sont réapparues sous le canapé.
    it: Alla fine gli occhiali sono saltati fuori sotto il divano.
    pt: No fim, os óculos apareceram embaixo do sofá.
    ru: В итоге очки нашлись под диваном.
  - form: imperfect tu
    es: Siempre _aparecías_ justo a la hora de comer.
    en: You always used to turn up right at lunchtime.
    bg: Винаги се появяваше точно за обяд.
    de: Du bist immer genau zur Essenszeit aufgetaucht.
    fr: Tu débarquais toujours pile à l’heure du déjeuner.
    it: Comparivi sempre proprio all’ora di pranzo.
    pt: Você sempre aparecia bem na hora do almoço.
    ru: Ты всегда появлялся как раз к обеду.
  - form: future el
    es: Su número _aparecerá_ en la pantalla.
    en: Your number will appear on the screen.
    bg: Номерът ви ще се появи на екрана.
    de: Ihre Nummer wird auf dem Bildschirm erscheinen.
    fr: Votre numéro apparaîtra à l’écran.
    it: Il suo numero apparirà sullo schermo.
    pt: Seu número aparecerá na tela.
    ru: Ваш номер появится на экране.
  - form: presentProgressive ellos
    es: _Están apareciendo_ grietas en el techo.
    en: Cracks are appearing in the ceiling.
    bg: По тавана се появяват пукнатини.
    de: An der Decke zeigen sich gerade Risse.
    fr: Des fissures sont en train d’apparaître au plafond.
    it: Stanno comparendo delle crepe sul soffitto.
    pt: Estão aparecendo rachaduras no teto.
    ru: На потолке появляются трещины.
  - form: presentSubjunctive nosotros
    es: Busca una foto en la que _aparezcamos_ todos.
    en: Look for a photo that we all appear in.
    bg: Потърси снимка, на която сме всички.
    de: Such ein Foto, auf dem wir alle zu sehen sind.
    fr: Cherche une photo où nous apparaissons tous.
    it: Cerca una foto in cui compariamo tutti.
    pt: Procure uma foto em que todos nós apareçamos.
    ru: Найди фотографию, на которой есть мы все.
phrases:
  - es: aparecer de la nada
    en: to appear out of nowhere
    bg: появявам се от нищото
    de: aus dem Nichts auftauchen
    fr: surgir de nulle part
    it: apparire dal nulla
    pt: aparecer do nada
    ru: появляться из ниоткуда
  - es: aparecer en escena
    en: to appear on the scene
    bg: появявам се на сцената
    de: auf der Bildfläche erscheinen
    fr: entrer en scène
    it: entrare in scena
    pt: entrar em cena
    ru: появляться на сцене

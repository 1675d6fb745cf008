infinitive: agregar
rank: 173
publishedAt: 2026-12-14
image: [bust-in-silhouette, plus]
english: [add, adds, added, added, adding]
meanings:
  en: [to add]
  bg: [добавям, прибавям]
  de: [hinzufügen]
  fr: [ajouter]
  it: [aggiungere]
  pt: [adicionar, acrescentar]
  ru: [добавлять]
synonyms: [añadir, incorporar]
antonyms: [quitar, eliminar]
examples:
  - form: present yo
    es: Ahora mismo te _agrego_ al grupo de clase.
    en: I’ll add you to the class group right now.
    bg: Веднага те добавям в групата на класа.
    de: Ich füge dich gleich zur Klassengruppe hinzu.
    fr: Je t’ajoute tout de suite au groupe de la classe.
    it: Ti aggiungo subito al gruppo della classe.
    pt: Já te adiciono ao grupo da turma.
    ru: Сейчас же добавлю тебя в группу класса.
  - form: preterite el
    es: La ministra _agregó_ que no subiría los impuestos.
    en: The minister added that she would not raise taxes.
    bg: Министърката добави, че няма да вдига данъците.
    de: Die Ministerin fügte hinzu, sie werde die Steuern nicht erhöhen.
    fr: La ministre a ajouté qu’elle n’augmenterait pas les impôts.
    it: La ministra ha aggiunto che non avrebbe aumentato le tasse.
    pt: A ministra acrescentou que não aumentaria os impostos.
    ru: Министр добавила, что не станет повышать налоги.
  - form: imperative el
    es: _Agregue_ el caldo poco a poco y remueva.
    en: Add the stock little by little and stir.
    bg: Добавяйте бульона по малко и разбърквайте.
    de: Geben Sie nach und nach die Brühe hinzu und rühren Sie um.
    fr: Ajoutez le bouillon petit à petit et remuez.
    it: Aggiunga il brodo poco alla volta e mescoli.
    pt: Adicione o caldo aos poucos e mexa.
    ru: Понемногу добавляйте бульон и помешивайте.
phrases:
  - es: agregar un contacto
    en: to add a contact
    bg: добавям контакт
    de: einen Kontakt hinzufügen
    fr: ajouter un contact
    it: aggiungere un contatto
    pt: adicionar um contato
    ru: добавить контакт

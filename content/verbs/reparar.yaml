infinitive: reparar
rank: 520
publishedAt: 2026-12-14
image: [screwdriver, radio]
english: [repair, repairs, repaired, repaired, repairing]
meanings:
  en: [to repair, to notice (reparar en)]
  bg: [поправям, забелязвам]
  de: [reparieren, bemerken (reparar en)]
  fr: [réparer, remarquer (reparar en)]
  it: [riparare, notare (reparar en)]
  pt: [consertar, reparar]
  ru: [чинить, ремонтировать, замечать]
synonyms: [arreglar]
antonyms: [romper, estropear]
examples:
  - form: present vosotros
    es: ¿_Reparáis_ pantallas de móvil aquí?
    en: Do you repair phone screens here?
    bg: Поправяте ли тук екрани на телефони?
    de: Repariert ihr hier Handydisplays?
    fr: Vous réparez les écrans de portable ici ?
    it: Riparate schermi di cellulari qui?
    pt: Vocês consertam tela de celular aqui?
    ru: Вы здесь ремонтируете экраны телефонов?
  - form: preterite el
    es: El técnico _reparó_ la caldera en media hora.
    en: The engineer repaired the boiler in half an hour.
    bg: Техникът поправи котела за половин час.
    de: Der Techniker reparierte den Heizkessel in einer halben Stunde.
    fr: Le technicien a réparé la chaudière en une demi-heure.
    it: Il tecnico ha riparato la caldaia in mezz’ora.
    pt: O técnico consertou a caldeira em meia hora.
    ru: Мастер починил котёл за полчаса.
  - form: presentProgressive ellos
    es: Sube andando, que _están reparando_ el ascensor.
    en: Take the stairs, they’re repairing the lift.
    bg: Качи се пеша, че поправят асансьора.
    de: Geh zu Fuß hoch, sie reparieren gerade den Aufzug.
    fr: Monte à pied, ils sont en train de réparer l’ascenseur.
    it: Sali a piedi, stanno riparando l’ascensore.
    pt: Suba de escada, que estão consertando o elevador.
    ru: Поднимайся пешком, лифт сейчас ремонтируют.
phrases:
  - es: no reparar en gastos
    en: to spare no expense
    bg: не жаля средства
    de: keine Kosten scheuen
    fr: ne pas regarder à la dépense
    it: non badare a spese
    pt: não medir gastos
    ru: не жалеть средств

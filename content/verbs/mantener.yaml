infinitive: mantener
rank: 45
publishedAt: 2026-12-14
image: [person-in-lotus-position, balance-scale]
english: [keep, keeps, kept, kept, keeping]
meanings:
  en: [to keep, to maintain, to support (financially)]
  bg: [поддържам, запазвам, издържам (семейство)]
  de: [aufrechterhalten, halten, unterhalten (Familie)]
  fr: [maintenir, garder, entretenir]
  it: [mantenere]
  pt: [manter, sustentar]
  ru: [поддерживать, сохранять, содержать]
reflexive: mantenerse
synonyms: [conservar, sostener]
examples:
  - form: present el
    es: Este termo _mantiene_ el café caliente durante horas.
    en: This flask keeps coffee hot for hours.
    bg: Този термос запазва кафето топло с часове.
    de: Diese Thermoskanne hält den Kaffee stundenlang heiß.
    fr: Ce thermos garde le café chaud pendant des heures.
    it: Questo thermos mantiene il caffè caldo per ore.
    pt: Esta garrafa térmica mantém o café quente por horas.
    ru: Этот термос часами сохраняет кофе горячим.
  - form: preterite nosotros
    es: _Mantuvimos_ el contacto después de la universidad.
    en: We kept in touch after university.
    bg: Поддържахме връзка след университета.
    de: Wir sind nach dem Studium in Kontakt geblieben.
    fr: Nous avons gardé le contact après l’université.
    it: Abbiamo mantenuto i contatti dopo l’università.
    pt: Mantivemos contato depois da faculdade.
    ru: После университета мы поддерживали связь.
  - form: imperfect yo
    es: Con aquel sueldo yo _mantenía_ a toda la familia.
    en: I used to support the whole family on that wage.
    bg: С онази заплата издържах цялото семейство.
    de: Mit diesem Gehalt ernährte ich die ganze Familie.
    fr: Avec ce salaire, je faisais vivre toute la famille.
    it: Con quello stipendio mantenevo tutta la famiglia.
    pt: Com aquele salário eu sustentava a família toda.
    ru: На ту зарплату я содержал всю семью.
  - form: future ellos
    es: Los dueños _mantendrán_ los precios hasta septiembre.
    en: The owners will keep prices the same until September.
    bg: Собствениците ще запазят цените до септември.
    de: Die Inhaber werden die Preise bis September beibehalten.
    fr: Les propriétaires maintiendront les prix jusqu’en septembre.
    it: I proprietari manterranno i prezzi invariati fino a settembre.
    pt: Os donos vão manter os preços até setembro.
    ru: Владельцы сохранят прежние цены до сентября.
  - form: presentProgressive vosotros
    es: ¡Ánimo, _estáis manteniendo_ un ritmo estupendo!
    en: Come on, you’re all keeping up a great pace!
    bg: Давайте, поддържате страхотно темпо!
    de: Weiter so, ihr haltet ein tolles Tempo!
    fr: Courage, vous tenez un très bon rythme !
    it: Forza, state mantenendo un ottimo ritmo!
    pt: Força, vocês estão mantendo um ótimo ritmo!
    ru: Давайте, вы держите отличный темп!
  - form: presentSubjunctive tu
    es: Es importante que _mantengas_ la espalda recta.
    en: It’s important that you keep your back straight.
    bg: Важно е да държиш гърба си изправен.
    de: Es ist wichtig, dass du den Rücken gerade hältst.
    fr: Il est important que tu gardes le dos droit.
    it: È importante che tu tenga la schiena dritta.
    pt: É importante que você mantenha as costas retas.
    ru: Важно, чтобы ты держал спину прямо.
phrases:
  - es: mantener la calma
    en: to keep calm
    bg: запазвам спокойствие
    de: Ruhe bewahren
    fr: garder son calme
    it: mantenere la calma
    pt: manter a calma
    ru: сохранять спокойствие
  - es: mantenerse en forma
    en: to keep fit
    bg: поддържам се във форма
    de: sich fit halten
    fr: garder la forme
    it: mantenersi in forma
    pt: manter-se em forma
    ru: поддерживать форму

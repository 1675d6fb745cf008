present:
  spanishName: Presente de indicativo
  mood: indicative
  name:
    en: Present
    bg: Сегашно време
    de: Präsens
    fr: Présent
    it: Presente
    pt: Presente
    ru: Настоящее время
  usage:
    en: For habits, facts and what is happening now.
    bg: За навици, факти и това, което се случва сега.
    de: Für Gewohnheiten, Tatsachen und das, was gerade geschieht.
    fr: Pour les habitudes, les faits et ce qui se passe maintenant.
    it: Per abitudini, fatti e ciò che accade adesso.
    pt: Para hábitos, fatos e o que acontece agora.
    ru: Для привычек, фактов и того, что происходит сейчас.

preterite:
  spanishName: Pretérito indefinido
  mood: indicative
  name:
    en: Preterite
    bg: Минало свършено време
    de: Indefinido
    fr: Passé simple
    it: Passato remoto
    pt: Pretérito perfeito simples
    ru: Простое прошедшее
  usage:
    en: 'For completed actions in a period that is over: ayer, el año pasado.'
    bg: 'За завършени действия в отминал период: ayer, el año pasado.'
    de: 'Für abgeschlossene Handlungen in einem beendeten Zeitraum: ayer, el año pasado.'
    fr: Pour une action achevée dans une période révolue (ayer, el año pasado). Très courant à l’oral, contrairement au français.
    it: 'Per azioni concluse in un periodo ormai finito, anche recente: ayer, el año pasado.'
    pt: 'Para ações concluídas em um período que já terminou: ayer, el año pasado.'
    ru: 'Для завершённых действий в истёкшем периоде: ayer, el año pasado.'

imperfect:
  spanishName: Pretérito imperfecto
  mood: indicative
  name:
    en: Imperfect
    bg: Минало несвършено време
    de: Imperfekt
    fr: Imparfait
    it: Imperfetto
    pt: Pretérito imperfeito
    ru: Прошедшее незавершённое
  usage:
    en: For past habits, descriptions and the background of a story.
    bg: За навици и описания в миналото и за фона на един разказ.
    de: Für frühere Gewohnheiten, Beschreibungen und den Hintergrund einer Erzählung.
    fr: Pour les habitudes passées, les descriptions et le décor d’un récit.
    it: Per abitudini passate, descrizioni e lo sfondo di un racconto.
    pt: Para hábitos do passado, descrições e o cenário de uma história.
    ru: Для привычек и описаний в прошлом, а также для фона рассказа.

future:
  spanishName: Futuro simple
  mood: indicative
  name:
    en: Future
    bg: Бъдеще време
    de: Futur I
    fr: Futur simple
    it: Futuro semplice
    pt: Futuro do presente
    ru: Простое будущее
  usage:
    en: For predictions and promises, and for guesses about the present.
    bg: За прогнози, обещания и предположения за настоящето.
    de: Für Vorhersagen, Versprechen und Vermutungen über die Gegenwart.
    fr: Pour les prévisions, les promesses et les suppositions sur le présent.
    it: Per previsioni, promesse e supposizioni sul presente.
    pt: Para previsões, promessas e suposições sobre o presente.
    ru: Для прогнозов, обещаний и предположений о настоящем.

presentProgressive:
  spanishName: Estar + gerundio (presente)
  mood: indicative
  progressive: true
  name:
    en: Present progressive
    bg: Сегашно продължително
    de: Verlaufsform Präsens
    fr: Présent progressif
    it: Presente progressivo
    pt: Presente contínuo
    ru: Настоящее продолженное
  usage:
    en: For an action in progress right now or these days.
    bg: За действие, което се извършва в момента или тези дни.
    de: Für eine Handlung, die gerade oder zurzeit im Gange ist.
    fr: Pour une action en cours, comme « être en train de ».
    it: Per un’azione in corso adesso o in questo periodo.
    pt: Para uma ação em andamento agora ou nestes dias.
    ru: Для действия, которое происходит прямо сейчас или в эти дни.

presentPerfect:
  spanishName: Pretérito perfecto compuesto
  mood: indicative
  compound: true
  name:
    en: Present perfect
    bg: Минало неопределено време
    de: Perfekt
    fr: Passé composé
    it: Passato prossimo
    pt: Pretérito perfeito composto
    ru: Сложное прошедшее
  usage:
    en: 'For experiences, and for past actions in a period that is not over: hoy, este año.'
    bg: 'За преживявания и за минали действия в период, който още не е свършил: hoy, este año.'
    de: 'Für Erfahrungen und für Vergangenes in einem noch andauernden Zeitraum: hoy, este año.'
    fr: 'Pour les expériences et les actions passées dans une période encore en cours : hoy, este año.'
    it: 'Per esperienze e azioni passate in un periodo non ancora finito: hoy, este año.'
    pt: Para experiências e ações concluídas em um período que ainda não terminou (hoy, este año). He hablado equivale a “falei”.
    ru: 'Для опыта и для завершённых действий в периоде, который ещё не истёк: hoy, este año.'

nearFuture:
  spanishName: Ir a + infinitivo
  mood: indicative
  name:
    en: Near future
    bg: Близко бъдеще време
    de: Nahe Zukunft
    fr: Futur proche
    it: Futuro prossimo
    pt: Futuro próximo
    ru: Ближайшее будущее
  usage:
    en: For plans and for what is about to happen. The usual future in conversation.
    bg: За планове и за това, което предстои. Обичайното бъдеще време в разговора.
    de: Für Pläne und das, was gleich geschieht. Im Gespräch die übliche Zukunftsform.
    fr: Pour les projets et ce qui va arriver. C’est le futur habituel à l’oral.
    it: Per progetti e per ciò che sta per accadere. È il futuro più comune nel parlato.
    pt: Para planos e para o que está prestes a acontecer. É o futuro mais comum na fala.
    ru: Для планов и того, что вот-вот произойдёт. Обычное будущее время в разговоре.

imperative:
  spanishName: Imperativo afirmativo
  mood: imperative
  name:
    en: Imperative
    bg: Повелително наклонение
    de: Imperativ
    fr: Impératif
    it: Imperativo
    pt: Imperativo
    ru: Повелительное наклонение
  usage:
    en: For telling or inviting someone to do something. Pronouns join the end of the verb.
    bg: За заповеди, молби и покани. Местоименията се пишат слято в края на глагола.
    de: Für Aufforderungen, Bitten und Einladungen. Pronomen werden an das Verb angehängt.
    fr: Pour donner un ordre, un conseil ou inviter à agir. Les pronoms se soudent à la fin du verbe.
    it: Per ordini, richieste e inviti. I pronomi si uniscono alla fine del verbo.
    pt: Para ordens, pedidos e convites. Os pronomes se juntam ao fim do verbo.
    ru: Для приказов, просьб и приглашений. Местоимения пишутся слитно в конце глагола.

presentSubjunctive:
  spanishName: Presente de subjuntivo
  mood: subjunctive
  name:
    en: Present subjunctive
    bg: Сегашно подчинително
    de: Subjuntivo Präsens
    fr: Subjonctif présent
    it: Congiuntivo presente
    pt: Presente do subjuntivo
    ru: Настоящее сослагательное
  usage:
    en: After wishes, doubts and feelings, and after cuando about the future.
    bg: След изрази за желание, съмнение и чувство, както и след cuando за бъдещи действия.
    de: Nach Wünschen, Zweifeln und Gefühlen sowie nach cuando mit Bezug auf die Zukunft.
    fr: Après un souhait, un doute ou un sentiment, et après cuando pour parler de l’avenir.
    it: Dopo desideri, dubbi e sentimenti, e dopo cuando riferito al futuro.
    pt: Depois de desejos, dúvidas e sentimentos, e depois de cuando ao falar do futuro.
    ru: После выражения желания, сомнения или чувства, а также после cuando, если речь о будущем.

conditional:
  spanishName: Condicional simple
  mood: conditional
  name:
    en: Conditional
    bg: Условно наклонение
    de: Konditional I
    fr: Conditionnel présent
    it: Condizionale presente
    pt: Futuro do pretérito
    ru: Простое условное
  usage:
    en: For what would happen, and for polite requests and advice.
    bg: За това, което би се случило, и за учтиви молби и съвети.
    de: Für das, was geschehen würde, sowie für höfliche Bitten und Ratschläge.
    fr: Pour ce qui se passerait, les demandes polies et les conseils.
    it: Per ciò che accadrebbe, per richieste cortesi e consigli.
    pt: Para o que aconteceria, para pedidos educados e conselhos.
    ru: Для того, что произошло бы, а также для вежливых просьб и советов.

pluperfect:
  spanishName: Pretérito pluscuamperfecto
  mood: indicative
  compound: true
  name:
    en: Past perfect
    bg: Минало предварително време
    de: Plusquamperfekt
    fr: Plus-que-parfait
    it: Trapassato prossimo
    pt: Pretérito mais-que-perfeito
    ru: Предпрошедшее
  usage:
    en: For an action that had happened before another past action.
    bg: За действие, извършено преди друго минало действие.
    de: Für eine Handlung, die vor einer anderen vergangenen Handlung geschehen war.
    fr: Pour une action antérieure à une autre action passée.
    it: Per un’azione avvenuta prima di un’altra azione passata.
    pt: Para uma ação anterior a outra ação passada.
    ru: Для действия, которое произошло раньше другого действия в прошлом.

futurePerfect:
  spanishName: Futuro compuesto
  mood: indicative
  compound: true
  name:
    en: Future perfect
    bg: Бъдеще предварително време
    de: Futur II
    fr: Futur antérieur
    it: Futuro anteriore
    pt: Futuro do presente composto
    ru: Сложное будущее
  usage:
    en: For what will have happened by a certain time, and for guesses about the recent past.
    bg: За действие, което ще е завършило до даден момент, и за предположения за близкото минало.
    de: Für das, was bis zu einem Zeitpunkt geschehen sein wird, und für Vermutungen über eben Geschehenes.
    fr: Pour ce qui sera accompli à un moment donné et les suppositions sur le passé récent.
    it: Per ciò che sarà concluso entro un certo momento e per supposizioni sul passato recente.
    pt: Para o que terá acontecido até certo momento e para suposições sobre o passado recente.
    ru: Для действия, которое завершится к определённому моменту, и для предположений о недавнем прошлом.

negativeImperative:
  spanishName: Imperativo negativo
  mood: imperative
  name:
    en: Negative imperative
    bg: Отрицателно повелително
    de: Verneinter Imperativ
    fr: Impératif négatif
    it: Imperativo negativo
    pt: Imperativo negativo
    ru: Отрицательное повелительное
  usage:
    en: For telling someone not to do something. It uses the present subjunctive, with pronouns before the verb.
    bg: За забрани. Използва формите на сегашно подчинително, а местоименията стоят пред глагола.
    de: Für Verbote. Er nutzt die Formen des Subjuntivo Präsens; Pronomen stehen vor dem Verb.
    fr: Pour interdire ou déconseiller. Il prend les formes du subjonctif présent, avec les pronoms devant le verbe.
    it: Per dire di non fare qualcosa. Usa il congiuntivo presente, con i pronomi prima del verbo.
    pt: Para dizer a alguém que não faça algo. Usa o presente do subjuntivo, com os pronomes antes do verbo.
    ru: Для запретов. Используются формы настоящего сослагательного, местоимения стоят перед глаголом.

imperfectProgressive:
  spanishName: Estar + gerundio (imperfecto)
  mood: indicative
  progressive: true
  name:
    en: Past progressive
    bg: Минало продължително
    de: Verlaufsform Imperfekt
    fr: Imparfait progressif
    it: Imperfetto progressivo
    pt: Passado contínuo
    ru: Прошедшее продолженное
  usage:
    en: For an action that was in progress when something else happened.
    bg: За действие, което се е извършвало, когато се е случило нещо друго.
    de: Für eine Handlung, die im Gange war, als etwas anderes geschah.
    fr: Pour une action qui était en cours quand autre chose est arrivé.
    it: Per un’azione che era in corso quando è successo qualcos’altro.
    pt: Para uma ação que estava em andamento quando outra coisa aconteceu.
    ru: Для действия, которое длилось, когда произошло что-то другое.

conditionalPerfect:
  spanishName: Condicional compuesto
  mood: conditional
  compound: true
  name:
    en: Conditional perfect
    bg: Минало условно
    de: Konditional II
    fr: Conditionnel passé
    it: Condizionale passato
    pt: Futuro do pretérito composto
    ru: Сложное условное
  usage:
    en: For what would have happened, but did not.
    bg: За това, което е щяло да се случи, но не се е случило.
    de: Für das, was geschehen wäre, aber nicht geschehen ist.
    fr: Pour ce qui se serait passé, mais n’a pas eu lieu.
    it: Per ciò che sarebbe accaduto, ma non è accaduto.
    pt: Para o que teria acontecido, mas não aconteceu.
    ru: Для того, что могло бы произойти в прошлом, но не произошло.

imperfectSubjunctive:
  spanishName: Pretérito imperfecto de subjuntivo
  mood: subjunctive
  name:
    en: Imperfect subjunctive
    bg: Минало несвършено подчинително
    de: Subjuntivo Imperfekt
    fr: Subjonctif imparfait
    it: Congiuntivo imperfetto
    pt: Imperfeito do subjuntivo
    ru: Прошедшее сослагательное
  usage:
    en: For past wishes and doubts, and for unreal conditions after si. The -ra and -se endings are both correct.
    bg: За желания и съмнения в миналото и за нереални условия след si. Правилни са и формите на -ra, и тези на -se.
    de: Für Wünsche und Zweifel in der Vergangenheit und irreale Bedingungen nach si. Die Endungen -ra und -se sind beide richtig.
    fr: Pour les souhaits et les doutes au passé, et les conditions irréelles après si. Les formes en -ra et en -se sont correctes.
    it: Per desideri e dubbi al passato e per condizioni irreali dopo si. Le forme in -ra e in -se sono entrambe corrette.
    pt: Para desejos e dúvidas no passado e condições irreais depois de si. As formas em -ra e em -se são corretas.
    ru: Для желаний и сомнений в прошлом и нереальных условий после si. Правильны формы и на -ra, и на -se.

presentPerfectSubjunctive:
  spanishName: Pretérito perfecto de subjuntivo
  mood: subjunctive
  compound: true
  name:
    en: Perfect subjunctive
    bg: Минало неопределено подчинително
    de: Subjuntivo Perfekt
    fr: Subjonctif passé
    it: Congiuntivo passato
    pt: Perfeito do subjuntivo
    ru: Сложное прошедшее сослагательное
  usage:
    en: For present wishes, doubts and feelings about a completed action.
    bg: За сегашни желания, съмнения и чувства, свързани със завършено действие.
    de: Für gegenwärtige Wünsche, Zweifel und Gefühle zu einer abgeschlossenen Handlung.
    fr: Pour un souhait, un doute ou un sentiment présent à propos d’une action accomplie.
    it: Per desideri, dubbi e sentimenti presenti su un’azione conclusa.
    pt: Para desejos, dúvidas e sentimentos atuais sobre uma ação concluída.
    ru: Для нынешних желаний, сомнений и чувств по поводу завершённого действия.

pluperfectSubjunctive:
  spanishName: Pretérito pluscuamperfecto de subjuntivo
  mood: subjunctive
  compound: true
  name:
    en: Past perfect subjunctive
    bg: Минало предварително подчинително
    de: Subjuntivo Plusquamperfekt
    fr: Subjonctif plus-que-parfait
    it: Congiuntivo trapassato
    pt: Mais-que-perfeito do subjuntivo
    ru: Предпрошедшее сослагательное
  usage:
    en: For regrets, and for past conditions that were not met.
    bg: За съжаления и за неизпълнени условия в миналото.
    de: Für Bedauern und für Bedingungen, die in der Vergangenheit nicht erfüllt wurden.
    fr: Pour les regrets et les conditions non réalisées dans le passé.
    it: Per rimpianti e condizioni non realizzate nel passato.
    pt: Para arrependimentos e condições que não se realizaram no passado.
    ru: Для сожалений и условий, которые не осуществились в прошлом.

preteritePerfect:
  spanishName: Pretérito anterior
  mood: indicative
  compound: true
  rare: true
  name:
    en: Preterite perfect
    bg: Минало непосредствено предварително
    de: Pretérito anterior
    fr: Passé antérieur
    it: Trapassato remoto
    pt: Pretérito anterior
    ru: Предпрошедшее непосредственное
  usage:
    en: For an action just before another past action. Found almost only in literature.
    bg: За действие непосредствено преди друго минало действие. Среща се почти само в литературата.
    de: Für eine Handlung unmittelbar vor einer anderen vergangenen. Fast nur in der Literatur zu finden.
    fr: Pour une action qui précède tout juste une autre action passée. Presque uniquement littéraire.
    it: Per un’azione subito precedente a un’altra passata. Si trova quasi solo in letteratura.
    pt: Para uma ação imediatamente anterior a outra no passado. Aparece quase só na literatura.
    ru: Для действия, которое произошло прямо перед другим действием в прошлом. Встречается почти только в литературе.

futureSubjunctive:
  spanishName: Futuro de subjuntivo
  mood: subjunctive
  rare: true
  name:
    en: Future subjunctive
    bg: Бъдеще подчинително
    de: Subjuntivo Futur I
    fr: Subjonctif futur
    it: Congiuntivo futuro
    pt: Futuro do subjuntivo
    ru: Будущее сослагательное
  usage:
    en: For a possible future event. Today it survives only in laws and sayings.
    bg: За възможно бъдещо събитие. Днес се среща само в закони и поговорки.
    de: Für ein mögliches künftiges Ereignis. Heute nur noch in Gesetzen und Redensarten.
    fr: Pour un événement futur possible. Il ne subsiste que dans les lois et les proverbes.
    it: Per un possibile evento futuro. Oggi sopravvive solo nelle leggi e nei proverbi.
    pt: Para um evento futuro possível. Ao contrário do português, hoje só aparece em leis e ditados.
    ru: Для возможного события в будущем. Сегодня встречается только в законах и поговорках.

futurePerfectSubjunctive:
  spanishName: Futuro compuesto de subjuntivo
  mood: subjunctive
  compound: true
  rare: true
  name:
    en: Future perfect subjunctive
    bg: Бъдеще предварително подчинително
    de: Subjuntivo Futur II
    fr: Subjonctif futur antérieur
    it: Congiuntivo futuro anteriore
    pt: Futuro composto do subjuntivo
    ru: Сложное будущее сослагательное
  usage:
    en: For an action that may have been completed by a future time. Used only in legal texts.
    bg: За действие, което може да е завършило до бъдещ момент. Използва се само в правни текстове.
    de: Für eine Handlung, die bis zu einem künftigen Zeitpunkt abgeschlossen sein könnte. Nur in Rechtstexten.
    fr: Pour une action peut-être accomplie à un moment futur. Réservé aux textes juridiques.
    it: Per un’azione che potrebbe essere conclusa entro un momento futuro. Si usa solo nei testi giuridici.
    pt: Para uma ação que poderá estar concluída em um momento futuro. Só é usado em textos jurídicos.
    ru: Для действия, которое может завершиться к моменту в будущем. Употребляется только в юридических текстах.

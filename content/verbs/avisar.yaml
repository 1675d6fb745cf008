infinitive: avisar
rank: 487
publishedAt: 2027-03-15
image: [bell, mobile-phone]
english: [notify, notifies, notified, notified, notifying]
meanings:
  en: [to notify, to let know, to warn]
  bg: [уведомявам, предупреждавам]
  de: [Bescheid sagen, benachrichtigen, warnen]
  fr: [prévenir, avertir]
  it: [avvisare, avvertire]
  pt: [avisar]
  ru: [сообщать, предупреждать]
synonyms: [advertir, informar, notificar]
examples:
  - form: present yo
    es: Te _aviso_ cuando llegue a casa.
    en: I’ll let you know when I get home.
    bg: Ще ти съобщя, когато се прибера.
    de: Ich sage dir Bescheid, wenn ich zu Hause bin.
    fr: Je te préviens quand j’arrive à la maison.
    it: Ti avviso quando arrivo a casa.
    pt: Aviso você quando chegar em casa.
    ru: Я сообщу тебе, когда доберусь до дома.
  - form: preterite el
    es: Nadie nos _avisó_ del cambio de horario.
    en: Nobody notified us of the timetable change.
    bg: Никой не ни уведоми за промяната в разписанието.
    de: Niemand hat uns über die Fahrplanänderung informiert.
    fr: Personne ne nous a prévenus du changement d’horaire.
    it: Nessuno ci ha avvisati del cambio di orario.
    pt: Ninguém nos avisou da mudança de horário.
    ru: Никто не предупредил нас об изменении расписания.
  - form: imperative vosotros
    es: Si oléis a gas, _avisad_ a los bomberos.
    en: If any of you smell gas, call the fire brigade.
    bg: Ако усетите миризма на газ, уведомете пожарната.
    de: Wenn ihr Gas riecht, verständigt die Feuerwehr.
    fr: Si vous sentez une odeur de gaz, prévenez les pompiers.
    it: Se sentite odore di gas, avvisate i vigili del fuoco.
    pt: Se sentirem cheiro de gás, avisem os bombeiros.
    ru: Если почувствуете запах газа, сообщите пожарным.
phrases:
  - es: el que avisa no es traidor
    en: don’t say I didn’t warn you
    bg: после не казвай, че не съм те предупредил
    de: sag nicht, ich hätte dich nicht gewarnt
    fr: tu ne diras pas que je ne t’ai pas prévenu
    it: uomo avvisato, mezzo salvato
    pt: quem avisa amigo é
    ru: не говори потом, что я не предупреждал

infinitive: discutir
rank: 342
publishedAt: 2026-12-14
image: [speaking-head, right-anger-bubble]
english: [argue, argues, argued, argued, arguing]
meanings:
  en: [to argue, to discuss]
  bg: [споря, карам се, обсъждам]
  de: [streiten, diskutieren]
  fr: [se disputer, discuter]
  it: [discutere, litigare]
  pt: [discutir]
  ru: [спорить, ссориться, обсуждать]
synonyms: [reñir, debatir]
examples:
  - form: present vosotros
    es: ¿Por qué _discutís_ siempre por el mando?
    en: Why do you all keep arguing over the remote?
    bg: Защо все се карате за дистанционното?
    de: Warum streitet ihr immer um die Fernbedienung?
    fr: Pourquoi vous disputez-vous toujours pour la télécommande ?
    it: Perché litigate sempre per il telecomando?
    pt: Por que vocês sempre discutem por causa do controle remoto?
    ru: Почему вы вечно ссоритесь из-за пульта?
  - form: preterite el
    es: El entrenador _discutió_ con el árbitro.
    en: The coach argued with the referee.
    bg: Треньорът се скара със съдията.
    de: Der Trainer stritt mit dem Schiedsrichter.
    fr: L’entraîneur s’est disputé avec l’arbitre.
    it: L’allenatore ha discusso con l’arbitro.
    pt: O técnico discutiu com o árbitro.
    ru: Тренер поспорил с судьёй.
  - form: future nosotros
    es: _Discutiremos_ el presupuesto en la próxima reunión.
    en: We’ll discuss the budget at the next meeting.
    bg: Ще обсъдим бюджета на следващата среща.
    de: Wir werden das Budget in der nächsten Sitzung besprechen.
    fr: Nous discuterons du budget à la prochaine réunion.
    it: Discuteremo il bilancio nella prossima riunione.
    pt: Discutiremos o orçamento na próxima reunião.
    ru: Мы обсудим бюджет на следующем совещании.
phrases:
  - es: Eso no te lo discuto.
    en: I won’t argue with that.
    bg: За това не споря.
    de: Das bestreite ich nicht.
    fr: Je ne dis pas le contraire.
    it: Su questo non discuto.
    pt: Isso eu não discuto.
    ru: С этим я не спорю.

infinitive: respetar
rank: 370
publishedAt: 2026-12-14
image: [person-bowing, old-woman]
english: [respect, respects, respected, respected, respecting]
meanings:
  en: [to respect, to observe (a rule)]
  bg: [уважавам, спазвам]
  de: [respektieren, einhalten]
  fr: [respecter]
  it: [rispettare]
  pt: [respeitar]
  ru: [уважать, соблюдать]
synonyms: [acatar]
antonyms: [despreciar, incumplir]
examples:
  - form: present yo
    es: _Respeto_ tu opinión, pero no la comparto.
    en: I respect your opinion, but I don’t share it.
    bg: Уважавам мнението ти, но не го споделям.
    de: Ich respektiere deine Meinung, teile sie aber nicht.
    fr: Je respecte ton avis, mais je ne le partage pas.
    it: Rispetto la tua opinione, ma non la condivido.
    pt: Respeito sua opinião, mas não concordo com ela.
    ru: Я уважаю твоё мнение, но не разделяю его.
  - form: preterite el
    es: El camionero no _respetó_ el límite de velocidad.
    en: The lorry driver didn’t observe the speed limit.
    bg: Шофьорът на камиона не спази ограничението на скоростта.
    de: Der Lkw-Fahrer hielt das Tempolimit nicht ein.
    fr: Le routier n’a pas respecté la limitation de vitesse.
    it: Il camionista non ha rispettato il limite di velocità.
    pt: O caminhoneiro não respeitou o limite de velocidade.
    ru: Водитель грузовика не соблюдал ограничение скорости.
  - form: imperative ellos
    es: Por favor, _respeten_ el descanso de los vecinos.
    en: Please respect the neighbours’ peace and quiet.
    bg: Моля, не нарушавайте спокойствието на съседите.
    de: Bitte respektieren Sie die Ruhe der Nachbarn.
    fr: Merci de respecter le repos des voisins.
    it: Per favore, rispettate il riposo dei vicini.
    pt: Por favor, respeitem o descanso dos vizinhos.
    ru: Пожалуйста, уважайте покой соседей.
phrases:
  - es: hacerse respetar
    en: to command respect
    bg: карам другите да ме уважават
    de: sich Respekt verschaffen
    fr: se faire respecter
    it: farsi rispettare
    pt: fazer-se respeitar
    ru: заставлять себя уважать

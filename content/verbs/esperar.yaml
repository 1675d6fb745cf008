infinitive: esperar
rank: 25
publishedAt: 2026-12-14
image: [bus-stop, hourglass-not-done]
english: [wait, waits, waited, waited, waiting]
meanings:
  en: [to wait, to hope, to expect]
  bg: [чакам, надявам се, очаквам]
  de: [warten, hoffen, erwarten]
  fr: [attendre, espérer]
  it: [aspettare, sperare]
  pt: [esperar, aguardar]
  ru: [ждать, надеяться, ожидать]
reflexive: esperarse
synonyms: [aguardar]
examples:
  - form: present yo
    es: Te _espero_ en la puerta del cine.
    en: I’ll wait for you outside the cinema.
    bg: Чакам те пред входа на киното.
    de: Ich warte vor dem Kino auf dich.
    fr: Je t’attends devant le cinéma.
    it: Ti aspetto all’ingresso del cinema.
    pt: Espero você na porta do cinema.
    ru: Жду тебя у входа в кинотеатр.
  - form: preterite ellos
    es: Los pasajeros _esperaron_ dos horas en el andén.
    en: The passengers waited on the platform for two hours.
    bg: Пътниците чакаха два часа на перона.
    de: Die Fahrgäste warteten zwei Stunden auf dem Bahnsteig.
    fr: Les passagers ont attendu deux heures sur le quai.
    it: I passeggeri hanno aspettato due ore al binario.
    pt: Os passageiros esperaram duas horas na plataforma.
    ru: Пассажиры прождали на перроне два часа.
  - form: imperfect el
    es: Nadie _esperaba_ un final tan triste.
    en: Nobody expected such a sad ending.
    bg: Никой не очакваше толкова тъжен край.
    de: Niemand hatte ein so trauriges Ende erwartet.
    fr: Personne ne s’attendait à une fin aussi triste.
    it: Nessuno si aspettava un finale così triste.
    pt: Ninguém esperava um final tão triste.
    ru: Никто не ожидал такого грустного конца.
  - form: future nosotros
    es: _Esperaremos_ aquí hasta que deje de llover.
    en: We will wait here until it stops raining.
    bg: Ще почакаме тук, докато спре да вали.
    de: Wir werden hier warten, bis es aufhört zu regnen.
    fr: Nous attendrons ici que la pluie s’arrête.
    it: Aspetteremo qui finché non smette di piovere.
    pt: Vamos esperar aqui até parar de chover.
    ru: Мы подождём здесь, пока не кончится дождь.
  - form: presentProgressive vosotros
    es: ¿_Estáis esperando_ el autobús del aeropuerto?
    en: Are you all waiting for the airport bus?
    bg: Автобуса за летището ли чакате?
    de: Wartet ihr auf den Flughafenbus?
    fr: Vous attendez le bus pour l’aéroport ?
    it: State aspettando l’autobus per l’aeroporto?
    pt: Vocês estão esperando o ônibus do aeroporto?
    ru: Вы ждёте автобус в аэропорт?
  - form: presentSubjunctive tu
    es: No hace falta que me _esperes_ despierta.
    en: There is no need for you to wait up for me.
    bg: Няма нужда да ме чакаш будна.
    de: Du brauchst nicht aufzubleiben und auf mich zu warten.
    fr: Ce n’est pas la peine que tu m’attendes pour te coucher.
    it: Non c’è bisogno che mi aspetti sveglia.
    pt: Não precisa me esperar acordada.
    ru: Тебе не нужно меня дожидаться, ложись спать.
phrases:
  - es: esperar un bebé
    en: to be expecting a baby
    bg: чакам бебе
    de: ein Kind erwarten
    fr: attendre un bébé
    it: aspettare un bambino
    pt: esperar um bebê
    ru: ждать ребёнка
  - es: espero que sí
    en: I hope so
    bg: надявам се, че да
    de: ich hoffe es
    fr: j’espère que oui
    it: spero di sì
    pt: espero que sim
    ru: надеюсь, что да

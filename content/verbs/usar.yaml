infinitive: usar
rank: 68
publishedAt: 2026-12-14
image: [rightwards-hand, screwdriver]
english: [use, uses, used, used, using]
meanings:
  en: [to use, to wear]
  bg: [използвам, нося (дреха)]
  de: [benutzen, verwenden, tragen (Kleidung)]
  fr: [utiliser, se servir de, porter (un vêtement)]
  it: [usare, indossare]
  pt: [usar]
  ru: [использовать, пользоваться, носить (одежду)]
synonyms: [utilizar, emplear]
examples:
  - form: present nosotros
    es: En casa solo _usamos_ aceite de oliva.
    en: We only use olive oil at home.
    bg: Вкъщи използваме само зехтин.
    de: Zu Hause verwenden wir nur Olivenöl.
    fr: À la maison, nous n’utilisons que de l’huile d’olive.
    it: A casa usiamo solo olio d’oliva.
    pt: Em casa só usamos azeite de oliva.
    ru: Дома мы используем только оливковое масло.
  - form: preterite ellos
    es: Los ladrones _usaron_ una escalera para entrar.
    en: The burglars used a ladder to get in.
    bg: Крадците използваха стълба, за да влязат.
    de: Die Einbrecher benutzten eine Leiter, um hineinzukommen.
    fr: Les voleurs ont utilisé une échelle pour entrer.
    it: I ladri hanno usato una scala per entrare.
    pt: Os ladrões usaram uma escada para entrar.
    ru: Воры воспользовались лестницей, чтобы забраться внутрь.
  - form: imperfect el
    es: Mi padre antes no _usaba_ gafas.
    en: My father didn’t use to wear glasses.
    bg: Баща ми преди не носеше очила.
    de: Mein Vater trug früher keine Brille.
    fr: Avant, mon père ne portait pas de lunettes.
    it: Prima mio padre non portava gli occhiali.
    pt: Antes meu pai não usava óculos.
    ru: Раньше мой отец не носил очки.
  - form: future yo
    es: _Usaré_ estos tomates para el gazpacho.
    en: I’ll use these tomatoes for the gazpacho.
    bg: Ще използвам тези домати за гаспачото.
    de: Ich werde diese Tomaten für die Gazpacho verwenden.
    fr: J’utiliserai ces tomates pour le gaspacho.
    it: Userò questi pomodori per il gazpacho.
    pt: Vou usar estes tomates para o gaspacho.
    ru: Я пущу эти помидоры на гаспачо.
  - form: presentProgressive tu
    es: ¿_Estás usando_ el cargador o me lo dejas?
    en: Are you using the charger, or can I borrow it?
    bg: Използваш ли зарядното, или ще ми го дадеш?
    de: Benutzt du das Ladegerät gerade oder leihst du es mir?
    fr: Tu utilises le chargeur ou tu me le prêtes ?
    it: Stai usando il caricabatterie o me lo presti?
    pt: Você está usando o carregador ou pode me emprestar?
    ru: Ты сейчас пользуешься зарядкой или дашь её мне?
  - form: presentSubjunctive vosotros
    es: Prefiero que no _uséis_ el móvil en la mesa.
    en: I’d rather you didn’t use your phones at the table.
    bg: Предпочитам да не използвате телефони на масата.
    de: Mir ist es lieber, wenn ihr am Tisch kein Handy benutzt.
    fr: Je préfère que vous n’utilisiez pas votre portable à table.
    it: Preferisco che non usiate il cellulare a tavola.
    pt: Prefiro que vocês não usem o celular à mesa.
    ru: Я бы предпочёл, чтобы вы не пользовались телефоном за столом.
phrases:
  - es: de usar y tirar
    en: disposable
    bg: за еднократна употреба
    de: zum einmaligen Gebrauch
    fr: jetable
    it: usa e getta
    pt: descartável
    ru: одноразовый
  - es: usar la cabeza
    en: to use one’s head
    bg: мисля с главата си
    de: seinen Kopf benutzen
    fr: faire marcher sa tête
    it: usare la testa
    pt: usar a cabeça
    ru: думать головой

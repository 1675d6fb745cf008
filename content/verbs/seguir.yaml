infinitive: seguir
rank: 21
publishedAt: 2026-12-14
image: [duck, baby-chick]
english: [follow, follows, followed, followed, following]
meanings:
  en: [to follow, to carry on]
  bg: [следвам, продължавам]
  de: [folgen, weitermachen]
  fr: [suivre, continuer]
  it: [seguire, continuare]
  pt: [seguir, continuar]
  ru: [следовать, продолжать]
synonyms: [continuar, perseguir]
antonyms: [parar]
examples:
  - form: present vosotros
    es: ¿_Seguís_ viviendo en el mismo barrio?
    en: Are you all still living in the same neighbourhood?
    bg: Още ли живеете в същия квартал?
    de: Wohnt ihr immer noch im selben Viertel?
    fr: Vous habitez toujours dans le même quartier ?
    it: Abitate ancora nello stesso quartiere?
    pt: Vocês continuam morando no mesmo bairro?
    ru: Вы всё ещё живёте в том же районе?
  - form: preterite el
    es: Un gatito me _siguió_ hasta el portal.
    en: A kitten followed me to the front door.
    bg: Едно котенце ме последва до входа.
    de: Ein Kätzchen ist mir bis zur Haustür gefolgt.
    fr: Un chaton m’a suivi jusqu’à l’entrée de l’immeuble.
    it: Un gattino mi ha seguito fino al portone.
    pt: Um gatinho me seguiu até a entrada do prédio.
    ru: Котёнок шёл за мной до самого подъезда.
  - form: imperfect ellos
    es: A medianoche los vecinos _seguían_ cantando.
    en: At midnight the neighbours were still singing.
    bg: В полунощ съседите продължаваха да пеят.
    de: Um Mitternacht sangen die Nachbarn immer noch.
    fr: À minuit, les voisins chantaient toujours.
    it: A mezzanotte i vicini continuavano a cantare.
    pt: À meia-noite os vizinhos continuavam cantando.
    ru: В полночь соседи всё ещё пели.
  - form: future nosotros
    es: _Seguiremos_ el río hasta llegar al puente.
    en: We’ll follow the river until we reach the bridge.
    bg: Ще вървим покрай реката, докато стигнем до моста.
    de: Wir werden dem Fluss bis zur Brücke folgen.
    fr: Nous suivrons la rivière jusqu’au pont.
    it: Seguiremo il fiume fino ad arrivare al ponte.
    pt: Vamos seguir o rio até chegar à ponte.
    ru: Мы пойдём вдоль реки до самого моста.
  - form: presentProgressive yo
    es: _Estoy siguiendo_ la receta paso a paso.
    en: I’m following the recipe step by step.
    bg: Следвам рецептата стъпка по стъпка.
    de: Ich folge dem Rezept Schritt für Schritt.
    fr: Je suis la recette pas à pas.
    it: Sto seguendo la ricetta passo dopo passo.
    pt: Estou seguindo a receita passo a passo.
    ru: Я шаг за шагом следую рецепту.
  - form: presentSubjunctive tu
    es: Es mejor que _sigas_ los consejos del médico.
    en: You’d better follow the doctor’s advice.
    bg: По-добре е да следваш съветите на лекаря.
    de: Du folgst besser dem Rat des Arztes.
    fr: Il vaut mieux que tu suives les conseils du médecin.
    it: È meglio che tu segua i consigli del medico.
    pt: É melhor que você siga os conselhos do médico.
    ru: Тебе лучше следовать советам врача.
phrases:
  - es: seguir todo recto
    en: to go straight on
    bg: продължавам все направо
    de: immer geradeaus gehen
    fr: continuer tout droit
    it: andare sempre dritto
    pt: seguir em frente
    ru: идти всё время прямо
  - es: seguirle la corriente a alguien
    en: to humour someone
    bg: пригласям на някого
    de: jemandem nach dem Mund reden
    fr: entrer dans le jeu de quelqu’un
    it: assecondare qualcuno
    pt: entrar no jogo de alguém
    ru: поддакивать кому-либо

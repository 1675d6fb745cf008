infinitive: ensuciar
rank: 601
publishedAt: 2026-12-14
image: [pig, paw-prints]
english: [dirty, dirties, dirtied, dirtied, dirtying]
meanings:
  en: [to dirty, to soil]
  bg: [цапам, замърсявам]
  de: [schmutzig machen, verschmutzen]
  fr: [salir]
  it: [sporcare]
  pt: [sujar]
  ru: [пачкать, загрязнять]
reflexive: ensuciarse
synonyms: [manchar]
antonyms: [limpiar, lavar]
examples:
  - form: present tu
    es: Cuando cocinas, _ensucias_ todas las cazuelas.
    en: When you cook, you dirty every single pan.
    bg: Когато готвиш, цапаш всички тенджери.
    de: Wenn du kochst, machst du alle Töpfe schmutzig.
    fr: Quand tu cuisines, tu salis toutes les casseroles.
    it: Quando cucini, sporchi tutte le pentole.
    pt: Quando você cozinha, suja todas as panelas.
    ru: Когда ты готовишь, ты пачкаешь все кастрюли.
  - form: preterite el
    es: El cachorro _ensució_ el sofá de barro.
    en: The puppy got mud all over the sofa.
    bg: Кученцето изцапа дивана с кал.
    de: Der Welpe hat das Sofa mit Schlamm beschmutzt.
    fr: Le chiot a sali le canapé avec de la boue.
    it: Il cucciolo ha sporcato il divano di fango.
    pt: O filhote sujou o sofá de lama.
    ru: Щенок испачкал диван грязью.
  - form: negativeImperative vosotros
    es: _No ensuciéis_ el suelo, que acabo de fregar.
    en: Don’t dirty the floor, you lot, I’ve just mopped.
    bg: Не цапайте пода, току-що го измих.
    de: Macht den Boden nicht schmutzig, ich habe gerade gewischt.
    fr: Ne salissez pas le sol, je viens de le laver.
    it: Non sporcate il pavimento, l’ho appena lavato.
    pt: Não sujem o chão, que acabei de passar pano.
    ru: Не пачкайте пол, я только что его вымыла.
phrases:
  - es: ensuciar el nombre de alguien
    en: to tarnish someone’s name
    bg: петня името на някого
    de: jemandes Namen in den Schmutz ziehen
    fr: salir le nom de quelqu’un
    it: infangare il nome di qualcuno
    pt: manchar o nome de alguém
    ru: порочить чьё-либо имя

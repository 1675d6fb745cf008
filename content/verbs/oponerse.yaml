infinitive: oponerse
rank: 554
publishedAt: 2026-12-14
image: [woman-gesturing-no, placard]
english: [object, objects, objected, objected, objecting]
meanings:
  en: [to oppose, to object]
  bg: [противопоставям се, възразявам]
  de: [sich widersetzen, dagegen sein]
  fr: [s’opposer]
  it: [opporsi]
  pt: [opor-se]
  ru: [возражать, выступать против]
synonyms: [resistirse, rechazar]
antonyms: [apoyar, aceptar]
examples:
  - form: present yo
    es: No _me opongo_ al plan, pero tengo dudas.
    en: I don’t object to the plan, but I have my doubts.
    bg: Не съм против плана, но имам съмнения.
    de: Ich bin nicht gegen den Plan, aber ich habe Zweifel.
    fr: Je ne m’oppose pas au projet, mais j’ai des doutes.
    it: Non mi oppongo al piano, ma ho dei dubbi.
    pt: Não me oponho ao plano, mas tenho dúvidas.
    ru: Я не возражаю против плана, но у меня есть сомнения.
  - form: preterite el
    es: Todo el pueblo _se opuso_ al cierre del colegio.
    en: The whole village opposed the closure of the school.
    bg: Цялото село се противопостави на закриването на училището.
    de: Das ganze Dorf widersetzte sich der Schließung der Schule.
    fr: Tout le village s’est opposé à la fermeture de l’école.
    it: Tutto il paese si è opposto alla chiusura della scuola.
    pt: O povoado inteiro se opôs ao fechamento da escola.
    ru: Вся деревня выступила против закрытия школы.
  - form: future ellos
    es: Los sindicatos _se opondrán_ a los despidos.
    en: The unions will oppose the redundancies.
    bg: Синдикатите ще се противопоставят на уволненията.
    de: Die Gewerkschaften werden sich den Entlassungen widersetzen.
    fr: Les syndicats s’opposeront aux licenciements.
    it: I sindacati si opporranno ai licenziamenti.
    pt: Os sindicatos vão se opor às demissões.
    ru: Профсоюзы выступят против увольнений.
phrases:
  - es: oponerse rotundamente
    en: to be flatly opposed
    bg: противопоставям се категорично
    de: strikt dagegen sein
    fr: s’opposer catégoriquement
    it: opporsi categoricamente
    pt: opor-se terminantemente
    ru: категорически возражать

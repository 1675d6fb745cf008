infinitive: agradar
rank: 457
publishedAt: 2026-12-14
image: [smiling-face-with-smiling-eyes, tulip]
english: [be pleasing, is pleasing, was pleasing, been pleasing, pleasing]
kind: gustar
note:
  en: Agradar is a more formal synonym of gustar. The pleasing thing is the subject, and the person is expressed by me, te, le and so on (me agrada su compañía).
  bg: Agradar е по-официален синоним на gustar. Подлог е приятното нещо, а човекът се означава с me, te, le и т.н. (me agrada su compañía).
  de: Agradar ist förmlicher als gustar. Was gefällt, ist das Subjekt, und die Person wird durch me, te, le usw. ausgedrückt (me agrada su compañía).
  fr: Agradar est plus soutenu que gustar. Ce qui plaît est le sujet, et la personne est exprimée par me, te, le, etc. (me agrada su compañía).
  it: Agradar è più formale di gustar. Ciò che piace è il soggetto, e la persona si esprime con me, te, le ecc. (me agrada su compañía).
  pt: Agradar é mais formal que gustar. O que agrada é o sujeito, e a pessoa é indicada por me, te, le etc. (me agrada su compañía).
  ru: Agradar — более формальный синоним gustar. Подлежащее — то, что нравится, а человек обозначается местоимениями me, te, le и т. д. (me agrada su compañía).
meanings:
  en: [to please, to like (me agrada)]
  bg: [харесвам се, приятен съм]
  de: [gefallen, angenehm sein]
  fr: [plaire, faire plaisir]
  it: [piacere, essere gradito]
  pt: [agradar]
  ru: [нравиться, быть приятным]
synonyms: [gustar, complacer]
antonyms: [desagradar, molestar]
examples:
  - form: present el
    es: Me _agrada_ la tranquilidad de este barrio.
    en: I like the peace and quiet of this neighbourhood.
    bg: Харесва ми спокойствието на този квартал.
    de: Mir gefällt die Ruhe in diesem Viertel.
    fr: Le calme de ce quartier me plaît.
    it: Mi piace la tranquillità di questo quartiere.
    pt: A tranquilidade deste bairro me agrada.
    ru: Мне нравится спокойствие этого района.
  - form: preterite ellos
    es: A la directora no le _agradaron_ las críticas.
    en: The director did not like the criticism.
    bg: На директорката не ѝ харесаха критиките.
    de: Der Direktorin gefiel die Kritik nicht.
    fr: Les critiques n’ont pas plu à la directrice.
    it: La direttrice non ha gradito le critiche.
    pt: As críticas não agradaram à diretora.
    ru: Директору не понравилась критика.
  - form: conditional el
    es: Nos _agradaría_ mucho contar con su presencia.
    en: We would be very pleased to have you with us.
    bg: Би ни било много приятно да присъствате.
    de: Wir würden uns sehr über Ihre Anwesenheit freuen.
    fr: Votre présence nous ferait très plaisir.
    it: Ci farebbe molto piacere averla con noi.
    pt: Teríamos muito prazer em contar com sua presença.
    ru: Нам было бы очень приятно видеть вас.
phrases:
  - es: agradar a todo el mundo
    en: to please everyone
    bg: угаждам на всички
    de: es allen recht machen
    fr: plaire à tout le monde
    it: piacere a tutti
    pt: agradar a todo mundo
    ru: угождать всем

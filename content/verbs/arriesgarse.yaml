infinitive: arriesgarse
rank: 571
publishedAt: 2027-05-10
image: [person-climbing, game-die]
english: [take a risk, takes a risk, took a risk, taken a risk, taking a risk]
meanings:
  en: [to take a risk, to risk]
  bg: [рискувам, поемам риск]
  de: [ein Risiko eingehen, riskieren]
  fr: [prendre un risque, se risquer]
  it: [rischiare, arrischiarsi]
  pt: [arriscar-se]
  ru: [рисковать]
synonyms: [atreverse, aventurarse, exponerse]
examples:
  - form: present tu
    es: Si aparcas aquí, _te arriesgas_ a una multa.
    en: If you park here, you risk a fine.
    bg: Ако паркираш тук, рискуваш да те глобят.
    de: Wenn du hier parkst, riskierst du einen Strafzettel.
    fr: Si tu te gares ici, tu risques une amende.
    it: Se parcheggi qui, rischi una multa.
    pt: Se estacionar aqui, você se arrisca a levar uma multa.
    ru: Если припаркуешься здесь, рискуешь получить штраф.
  - form: preterite el
    es: Nuria _se arriesgó_ y montó su propio negocio.
    en: Nuria took a risk and set up her own business.
    bg: Нурия рискува и започна собствен бизнес.
    de: Nuria ging das Risiko ein und gründete ihr eigenes Geschäft.
    fr: Nuria a pris un risque et a monté sa propre affaire.
    it: Nuria ha rischiato e ha aperto un’attività in proprio.
    pt: Nuria se arriscou e abriu o próprio negócio.
    ru: Нурия рискнула и открыла своё дело.
  - form: conditional yo
    es: Yo no _me arriesgaría_ a conducir con esta niebla.
    en: I wouldn’t risk driving in this fog.
    bg: Аз не бих рискувал да шофирам в тази мъгла.
    de: Ich würde es nicht riskieren, bei diesem Nebel zu fahren.
    fr: Moi, je ne me risquerais pas à conduire dans ce brouillard.
    it: Io non mi arrischierei a guidare con questa nebbia.
    pt: Eu não me arriscaria a dirigir com esta neblina.
    ru: Я бы не рискнул вести машину в такой туман.
phrases:
  - es: quien no se arriesga no gana
    en: nothing ventured, nothing gained
    bg: който не рискува, не печели
    de: wer nicht wagt, der nicht gewinnt
    fr: qui ne risque rien n’a rien
    it: chi non risica non rosica
    pt: quem não arrisca não petisca
    ru: кто не рискует, тот не пьёт шампанского

/** Words are in lower case, without accents or punctuation. */
function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export const HONORIFICS = createWordSet(`
  mr mrs ms mx miss dr dra drs prof professor sir dame rev revd reverend fr hon honorable
  honourable rabbi pastor sen senator rep cllr councillor capt lt col sgt maj gen cdr adm assoc
  asst rt ing dipl mme mlle herr frau sra dott lord lady father sister judge justice mayor captain
  colonel sergeant lieutenant councilor ambassador ir adv smt shri univ
`);

export const DEGREES = createWordSet(`
  phd dphil edd psyd pharmd md dds dmd dvm dnp jd llm llb mba mph mpa mfa msc msw msn med meng
  mphil bsc bsn beng ba bs ma ms do rn np pa pe cpa cfa pmp esq obe mbe cbe kc qc frs facs
  frcp frcs faan facp mp lcsw aprn fnp drph scd
`);

export const SUFFIXES = createWordSet('jr sr ii iii iv');

/** Lower-case words inside family names. */
export const PARTICLES = createWordSet(`
  al el bin binti bint ibn ben da das de del della delle degli den der di do dos du la las le los
  op ten ter te van von zu y e af av
`);

/** Labels that announce a name, as in "Name: Ada Okafor". */
export const NAME_LABELS = createWordSet('name nom nombre nome naam namn navn');

/** Job, organization and heading words. A word that is also a common name does not belong here. */
export const COMMON_WORDS = createWordSet(`
  the and of for with our your their about from this that at by meet welcome dear message page photo contact
  email phone tel room id name class grade year section group team staff crew cast board committee
  council panel session keynote workshop agenda biography profile members speakers students
  president vice chair chairman chairwoman chairperson cochair secretary treasurer trustee member
  director manager officer chief head lead leader senior junior principal deputy acting interim
  assistant associate executive founder cofounder owner partner ceo cto cfo coo cio vp svp evp
  coordinator administrator supervisor advisor adviser consultant analyst engineer developer
  designer architect researcher fellow professor lecturer instructor teacher tutor coach student candidate
  graduate undergraduate postdoc intern volunteer speaker moderator host guest editor writer author
  producer actor attorney counsel nurse doctor physician surgeon technician representative
  delegate liaison accountant librarian counselor emeritus emerita faculty
  university college school academy institute department dept office center centre laboratory lab
  labs hospital clinic foundation association society agency ministry company corporation inc llc
  llp ltd gmbh corp partners systems solutions services bank
  research science sciences engineering marketing sales finance product program programme project
  design data software health education business development studies arts affairs resources
  policy public global international national general human support
  directeur directrice directora direktor presidente presidenta professeur profesor profesora
  responsable gerente leiter leiterin universite universidad universitat universita universidade
`);

/** Endings of common nouns and adjectives. A few names have them too, so they only count against. */
export const COMMON_WORD_ENDING =
  /..(?:tions?|sions?|ments?|olog(?:y|ist|ies)|ics|ship|ness|ities|[^c]ity|ical|ional|ural|ative|ator|ician|graphy|[aeiou][lnmpr]ist|[a-z]{3}ing)$/;

import { wordSet } from './stopWords';

/** Keywords that adverts of every trade use. Alone, none names a thing to give evidence of. */
export const GENERAL_WORDS = wordSet(`
  accordance accurate accurately active activity additional advanced applicable applicant
  application apply approach appropriate area aspect assigned attitude available awareness based
  basic basis best better bonus bring broad build building business candidate carry carrying
  changing clear clearly closely come commercial commitment common company complete completed
  complex comprehensive concept consuming core create creating current currently daily day
  dealing deep deliver delivering desire develop developing different direct diverse driven duty
  dynamic effective effectively efficient efficiently employment end enjoy ensure enthusiasm
  enthusiastic environment equipment evidence expert exposure fast field first flexible focus
  focused follow framework full fully function general get grounding help high higher hire hold
  hour independently industry information interest issue job keen key language large learn level
  long look looking lot main maintain make making mandatory manner meet member method modern
  motivated multiple new obtain open opportunity organisation organization paced part
  particularly passion passionate people perform person personal position positive post practical
  practice preference principle problem process product professional project provide
  qualification qualified quickly range real recent recognised requirement responsibility role
  safe self service set setting setup short site small solution sound specific standard
  successful successfully support system take task team technique technology thing thorough
  thrive time tool top type understand valid value variety want way week wide`);

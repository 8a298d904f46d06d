// The trade's words in German and English. Entries stand between semicolons or on lines of their own, and the words of
// one entry mean the same. Regular plurals and endings need no listing; a phrase is written as one word.

/** What a piece can be. After `<` come the wider kinds that it belongs to. */
export const GARMENTS = `
  Kleid Kleider Kleidern dress gown; Dirndl < Kleid; Sommerkleid sundress < Kleid; Rock skirt; Kaftan caftan; Kimono
  Jumpsuit Overall Einteiler playsuit romper; Strampler babygrow; Anzug suit; Smoking tuxedo < Anzug

  Oberteil; Top < Oberteil; Tanktop Trägertop tank camisole cami < Top; Shirt < Oberteil; T-Shirt tee < Shirt
  Langarmshirt Longsleeve < Shirt; Poloshirt Polo Polohemd < Shirt; Bluse blouse < Oberteil; Tunika Tuniken tunic < Bluse
  Hemd Oberhemd dress-shirt oxford-shirt flannel-shirt business-shirt < Shirt
  Pullover Pulli sweater jumper < Oberteil; Troyer < Pullover; Pullunder slipover < Pullover
  Rollkragenpullover Rolli turtleneck < Pullover; Strickjacke Cardigan < Oberteil; Sweatshirt < Pullover
  Hoodie hoody Kapuzenpullover Kapuzenpulli Kapuzensweatshirt < Sweatshirt

  Jacke jacket; Blouson < Jacke; Anorak < Jacke; Windbreaker Windjacke < Jacke; Parka < Jacke Mantel
  Mantel coat; Trenchcoat trench < Mantel; Regenmantel raincoat < Mantel; Blazer Sakko Jackett
  Weste gilet vest waistcoat; Cape Umhang; Poncho

  Hose trouser pant; Jeans Jeanshose < Hose; Chino Chinohose < Hose; Leggings legging Leggins < Hose; Culotte < Hose
  Jogginghose Jogger sweatpant jogging-pant < Hose; Latzhose dungarees < Hose; Caprihose capris < Hose
  Shorts kurze-Hose; Bermuda < Shorts
  Jeansjacke denim-jacket; Jeanshemd denim-shirt; Jeansrock denim-skirt; Jeanskleid denim-dress; Jeansshorts denim-shorts

  Unterwäsche Dessous underwear lingerie; BH Büstenhalter bra bralette < Unterwäsche; Body bodysuit
  Slip Unterhose briefs panty knickers < Unterwäsche; Boxershorts boxer < Slip; Unterhemd undershirt < Unterwäsche
  Nachtwäsche nightwear sleepwear; Schlafanzug Pyjama pajama < Nachtwäsche; Nachthemd nightdress nightgown < Nachtwäsche
  Bademantel bathrobe; Bademode swimwear; Badeanzug swimsuit < Bademode; Bikini < Bademode
  Badehose Badeshorts swim-shorts swim-trunks < Bademode; Socke Strumpf sock; Strumpfhose tights

  Schuh shoe footwear; Sneaker Turnschuh Sportschuh trainer < Schuh; Stiefel boot < Schuh
  Stiefelette ankle-boot bootie < Stiefel; Gummistiefel wellington welly < Stiefel; Sandale Sandalette sandal < Schuh
  Pumps high-heel heels court-shoe < Schuh; Ballerina ballet-flat < Schuh; Loafer Slipper Mokassin moccasin < Schuh
  Schnürer Schnürschuh brogue < Schuh; Pantolette mule clog < Schuh; Espadrille < Schuh; Hausschuh Pantoffel < Schuh

  Tasche bag; Handtasche handbag purse < Tasche; Shopper tote < Handtasche; Clutch < Handtasche
  Umhängetasche Schultertasche crossbody shoulder-bag < Handtasche; Rucksack backpack; Koffer suitcase
  Geldbörse Portemonnaie Geldbeutel wallet; Gürtel belt; Schal Halstuch scarf scarves shawl; Tuch Tücher Tüchern
  Mütze Beanie; Hut; Cap Kappe Basecap; Stirnband Stirnbänder headband; Handschuh glove; Fäustling mitten < Handschuh
  Krawatte Schlips tie; Fliege bow-tie; Hosenträger braces suspenders; Brille glasses; Sonnenbrille sunglasses
  Schmuck jewellery jewelry; Kette Halskette necklace < Schmuck; Armband Armbänder bracelet bangle < Schmuck
  Ring < Schmuck; Ehering < Ring; Ohrring Ohrstecker earring < Schmuck; Uhr watch; Regenschirm umbrella`

/** What a piece can be made of or look like. */
export const QUALITIES = `
  Baumwolle Baumwoll cotton; Leinen linen; Seide silk; Wolle Woll wool woollen; Kaschmir cashmere; Merino < Wolle
  Leder leather; Wildleder Veloursleder suede < Leder; Viskose viscose rayon; Elasthan elastane spandex; Hanf hemp
  Samt velvet; Cord Kord corduroy; Flanell flannel; Spitze lace; Strick gestrickt knit knitted knitwear; Denim; Satin
  Fleece; Jersey; Tweed; Chiffon; Tüll tulle; Frottee terry; Daunen down; Fell Pelz; Filz felt; Stroh straw; Bio organic
  Häkel gehäkelt crochet; Stepp gesteppt quilted puffer; Ripp gerippt ribbed; Plissee plissiert Falten pleated
  Flecht geflochten braided; Wickel wrap; gefüttert lined; wasserdicht waterproof; Stretch elastisch

  Streifen gestreift Ringel geringelt stripe striped; Karo kariert check checked plaid; Punkt gepunktet Tupfen dot dotted
  Blume Blüte geblümt Blümchen floral flower; Muster gemustert pattern patterned
  Print bedruckt printed; Stickerei bestickt embroidered

  Kapuze hood hooded; Kragen collar; Rollkragen roll-neck; Ärmel sleeve sleeved; Rundhals crew-neck; V-Ausschnitt v-neck
  ärmellos ohne-Ärmel sleeveless; Kurzarm kurzärmlig kurzärmelig short-sleeve short-sleeved; Reißverschluss zip zipper
  Langarm langärmlig langärmelig long-sleeved; Absatz heel; Band
  kurz short; lang long; weit wide; schmal slim; leicht lightweight; gerade straight; oversized oversize

  Sommer summer; Winter; Frühling Frühjahr spring; Herbst autumn; Regen rain; Sonne sun; Strand beach; Abend evening
  Hochzeit wedding; Sport; Lauf running; Wander hiking; Bade swim`

/** English words that German splits in several. */
export const WIDER_IN_ENGLISH = { hat: "Hut Mütze Cap", short: "Shorts" }

/** Words that only seem to end in another: a Handschuh is no Schuh. */
export const UNDIVIDED = `
  Handschuh Baumwolle Baumwoll Hosenträger Laptop Desktop Ripstop Nonstop Barock Hardrock Punkrock Shamrock address
  Handicap waistcoat Petticoat String Sparring Shirring Herring Marschall Segelboot insgesamt Rekord record Accord`

/** Words too short or too common to be told from the chance ending of another: guarantee, harvest, Swea-tshirt. */
export const NEVER_ENDINGS = `
  tee hat tie bra vest belt tank tote cami mule dot sun rain bio zip lace lined heel felt lang wide down suit Tshirt`

export const FILLERS = `
  und and n oder or mit with für for aus in im von by of der die das den dem the ein eine einen a an zum zur Größe Gr size
  Farbe colour color Kleidung Bekleidung Mode clothes clothing`

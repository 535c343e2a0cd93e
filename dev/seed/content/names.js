// The list lengths are coprime, so buildName repeats only after their product.
const FIRST_NAMES = `
  Maya Jonah Ana Ruth Dev Imani Theo Lucía Omar Grace Mateo Nadia Felix Keiko
  Andre Hazel Ravi Camille Tomás Wren Malik Ingrid Hugo Leila Owen Mei Caleb
  Zora Nikhil Esther Diego Fiona Kwame Noor Walter Simone Elias`
  .trim()
  .split(/\s+/);

const LAST_NAMES = `
  Thornbury Oakhollow Kestrel Bellwether Larkspur Ashgrove Quillfield Marlowe
  Valdemar Penhallow Sandoval Winterby Adeyemi Fernhill Castellan Hollis
  Yamashiro Dunmore Everhart Galloway Ibarra Juniper Lindqvist Mossbank
  Northcott Osei Pemberly Rosewood Sethi Tidewell Underhill Villareal Wexford
  Abernathy Brightwell Chaudhry Delacroix Eastlake Farrow Greenhalgh Haddad`
  .trim()
  .split(/\s+/);

export function buildName(index) {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  return { name: `${firstName} ${lastName}`, lastName };
}

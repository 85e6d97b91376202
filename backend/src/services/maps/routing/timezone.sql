-- Valhalla obeys timed closures only on roads that have a time zone, which it reads from a SpatiaLite
-- file. Ours puts the whole world in UTC, and each request gives the co-op's wall-clock time. So a
-- map does not depend on the co-op that uses it. To make the file again:
--
--   sqlite3 -cmd '.load mod_spatialite' timezone.sqlite < timezone.sql

PRAGMA page_size = 512;

CREATE TABLE tz_world (tzid TEXT, geom BLOB);
INSERT INTO tz_world VALUES ('Etc/UTC', BuildMbr(-181, -91, 181, 91));

CREATE TABLE geometry_columns (f_table_name, f_geometry_column, spatial_index_enabled);
INSERT INTO geometry_columns VALUES ('tz_world', 'geom', 1);

CREATE VIRTUAL TABLE idx_tz_world_geom USING rtree(pkid, xmin, xmax, ymin, ymax);
INSERT INTO idx_tz_world_geom VALUES (1, -181, 181, -91, 91);
CREATE VIRTUAL TABLE SpatialIndex USING VirtualSpatialIndex();

ALTER TABLE "location_points" DROP CONSTRAINT "location_points_device_id_devices_id_fk";
